import Siren from 'lucide-react-native/icons/siren';

import { TOPIC_STYLES } from '@/components/checker/topicStyles';
import { openCheckerAnswer } from '@/components/navigation/routeActions';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { Text } from '@/components/ui/text/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const EMERGENCY_STYLE = { icon: Siren, hue: 'orange', className: 'bg-orange-surface' };

function EmergencyCaption() {
  return (
    <Text variant="caption" weight="bold" color="destructive">
      Needs help right now
    </Text>
  );
}

/** Opens the answer to a checker item. An emergency replaces the optional `caption` with its own. */
export function CheckerRow({ item, caption, hasIcon = true }) {
  const isCompactLayout = useIsCompactLayout();
  const isEmergency = item.nextStep === 'emergency';
  const { icon, hue, className } = isEmergency ? EMERGENCY_STYLE : TOPIC_STYLES[item.topic];

  return (
    <MenuRow
      icon={hasIcon && !isCompactLayout ? icon : null}
      hue={hue}
      title={item.question}
      subtitle={isEmergency ? <EmergencyCaption /> : caption}
      className={className}
      onPress={() => openCheckerAnswer(item.id)}
    />
  );
}
