import Backpack from 'lucide-react-native/icons/backpack';
import House from 'lucide-react-native/icons/house';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { DisclosureRow } from '@/components/help/DisclosureRow';
import { SuggestedPhrase } from '@/components/help/SuggestedPhrase';
import { Button } from '@/components/ui/buttons/Button';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { BulletList } from '@/components/ui/text/BulletList';
import { Heading } from '@/components/ui/text/Heading';
import { Paragraphs } from '@/components/ui/text/Paragraphs';
import { Text } from '@/components/ui/text/Text';
import help from '@/content/help.json';

function SchoolHelp({ onShowTeacherCard }) {
  const { reassurance, situations } = help.schoolHelp;
  return (
    <>
      <Text variant="reading">{reassurance}</Text>
      <Button icon={Smartphone} label="Show a card to a teacher" onPress={onShowTeacherCard} />
      {situations.map(({ id, title, steps }) => (
        <View key={id} className="gap-2 pt-2">
          <Heading variant="heading" color="purple">
            {title}
          </Heading>
          <BulletList isOrdered items={steps} />
        </View>
      ))}
    </>
  );
}

function TrustedAdults() {
  const { introduction, examples, suggestedPhrase } = help.trustedAdults;
  return (
    <>
      <Text variant="reading">{introduction}</Text>
      <BulletList items={examples} />
      <SuggestedPhrase phrase={suggestedPhrase} />
    </>
  );
}

export function HelpTopics({ onShowTeacherCard }) {
  return (
    <RowGroup>
      <DisclosureRow icon={Siren} hue="orange" title="Is it an emergency?">
        <Text variant="reading" weight="semibold">
          Call the emergency number now if:
        </Text>
        <BulletList items={help.emergencySigns} />
      </DisclosureRow>
      <DisclosureRow icon={Backpack} hue="purple" title="Help at school">
        <SchoolHelp onShowTeacherCard={onShowTeacherCard} />
      </DisclosureRow>
      <DisclosureRow icon={UsersRound} hue="blue" title="Who can I tell?">
        <TrustedAdults />
      </DisclosureRow>
      <DisclosureRow icon={House} hue="amber" title="If home isn’t safe">
        <Paragraphs paragraphs={help.unsafeHome.paragraphs} />
      </DisclosureRow>
    </RowGroup>
  );
}
