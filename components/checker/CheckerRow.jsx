import Siren from 'lucide-react-native/icons/siren';

import { openCheckerAnswer } from '@/components/checker/openCheckerAnswer';
import { TOPIC_STYLES } from '@/components/checker/topicStyles';
import { MenuRow } from '@/components/ui/MenuRow';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const EMERGENCY_STYLE = { icon: Siren, hue: 'orange' };

/** Opens the answer to a checker item. An emergency replaces the optional `caption` with its own. */
export function CheckerRow({ item, caption }) {
  const isCompactLayout = useIsCompactLayout();
  const isEmergency = item.nextStep === 'emergency';
  const { icon, hue } = isEmergency ? EMERGENCY_STYLE : TOPIC_STYLES[item.topic];

  return (
    <MenuRow
      icon={isCompactLayout ? null : icon}
      hue={hue}
      title={item.question}
      subtitle={isEmergency ? 'Needs help right now' : caption}
      onPress={() => openCheckerAnswer(item.id)}
    />
  );
}
