import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { EmergencyBox } from '@/components/help/EmergencyBox';
import { openHelp } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/buttons/Button';
import { Callout } from '@/components/ui/cards/Callout';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/text/Text';
import { EDUCATION_NOTICE } from '@/constants/notices';

export default function HealthNoticeRoute() {
  return (
    <Screen title="Health notice">
      <ScrollBody>
        <SceneCard
          scene="signpost"
          hue="teal"
          title="A guide, not a doctor"
          message={EDUCATION_NOTICE}
        />
        <Callout hue="blue" icon={Stethoscope} title="What Alcove can’t do">
          <Text variant="reading">
            It can’t tell if you are ill. It is not a medical device, and it does not diagnose,
            treat, cure or prevent any condition.
          </Text>
        </Callout>
        <Callout hue="purple" icon={CalendarDays} title="Estimates are approximate">
          <Text variant="reading">
            They are a best guess from the dates you log. Your period may come earlier or later.
            Never use them as birth control.
          </Text>
        </Callout>
        <Callout hue="amber" icon={MessageCircle} title="If something worries you">
          <Text variant="reading">
            Talk to a trusted adult, a nurse or a doctor, even if Alcove says it is normal. You know
            your body best.
          </Text>
        </Callout>
        <Section title="In an emergency">
          <EmergencyBox />
        </Section>
        <Button variant="secondary" label="Get help" onPress={openHelp} />
      </ScrollBody>
    </Screen>
  );
}
