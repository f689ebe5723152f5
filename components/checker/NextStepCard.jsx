import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';

import { Card } from '@/components/ui/cards/Card';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';

const NEXT_STEPS = {
  fine: { label: 'No need to worry', icon: CircleCheck, hue: 'green' },
  keep_an_eye: { label: 'Keep an eye on it', icon: Eye, hue: 'blue' },
  talk_adult: { label: 'Talk to an adult you trust', icon: MessageCircle, hue: 'amber' },
  see_professional: { label: 'See a nurse or doctor', icon: Stethoscope, hue: 'orange' },
  // EmergencyBox, which precedes this card, has the solid destructive surface.
  emergency: { label: 'Get emergency help', icon: Siren, hue: 'orange', color: 'destructive' },
};

export function NextStepCard({ nextStep, timeframe }) {
  const { label, icon, hue, color = hue } = NEXT_STEPS[nextStep];
  return (
    <Card accessible hue={hue} className="flex-row items-center gap-3">
      <Icon icon={icon} color={color} size={28} />
      <View className="flex-1">
        <Text variant="caption" color={color}>
          Next step
        </Text>
        <Text variant="heading" color={color}>
          {label}
        </Text>
        {timeframe && (
          <Text weight="semibold" className="mt-0.5">
            {timeframe}
          </Text>
        )}
      </View>
    </Card>
  );
}
