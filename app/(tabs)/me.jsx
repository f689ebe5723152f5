import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';

import { CharacterProfile } from '@/components/character/CharacterProfile';
import { FeelingsMenuRow } from '@/components/feelings/FeelingsMenuRow';
import { TabScreen } from '@/components/navigation/TabScreen';
import { QuestionsMenuRow } from '@/components/questions/QuestionsMenuRow';
import { RoutinesMenuRow } from '@/components/routines/RoutinesMenuRow';
import { StudyMenuRow } from '@/components/study/StudyMenuRow';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { useCharacter } from '@/hooks/character/useCharacter';

export default function MeRoute() {
  const characterQuery = useCharacter();

  return (
    <TabScreen title="Me">
      <ScrollBody>
        <QueryBoundary queries={[characterQuery]}>
          {(character) => <CharacterProfile character={character} />}
        </QueryBoundary>
        <RoutinesMenuRow />
        <FeelingsMenuRow />
        <StudyMenuRow />
        <QuestionsMenuRow />
        <MenuRow
          icon={Shirt}
          hue="purple"
          title="Character"
          subtitle="Change your look"
          onPress={() => router.navigate('/character')}
        />
        <MenuRow
          icon={Settings}
          hue="teal"
          title="Settings"
          subtitle="Text size, lock, your data"
          onPress={() => router.navigate('/settings')}
        />
      </ScrollBody>
    </TabScreen>
  );
}
