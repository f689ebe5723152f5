import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { BreathingMenuRow } from '@/components/breathing/BreathingMenuRow';
import { CheckInButtons } from '@/components/feelings/CheckInButtons';
import { FeelingsOverview } from '@/components/feelings/FeelingsOverview';
import { MoodPromptCard } from '@/components/feelings/MoodPromptCard';
import { openHelp } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { Footnote } from '@/components/ui/text/Footnote';
import { VISIBILITY_NOTICE } from '@/constants/notices';

export default function FeelingsRoute() {
  return (
    <Screen title="Feelings">
      <ScrollBody>
        <MoodPromptCard>
          <CheckInButtons />
        </MoodPromptCard>
        <FeelingsOverview />
        <BreathingMenuRow />
        <MenuRow
          icon={LifeBuoy}
          hue="orange"
          title="I need to talk to someone"
          onPress={openHelp}
        />
        <Footnote>{VISIBILITY_NOTICE}</Footnote>
      </ScrollBody>
    </Screen>
  );
}
