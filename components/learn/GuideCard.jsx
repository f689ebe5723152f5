import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { CoverPanel } from '@/components/learn/CoverPanel';
import { openGuide } from '@/components/navigation/routeActions';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Badge } from '@/components/ui/indicators/Badge';
import { Text } from '@/components/ui/text/Text';
import { useIsGuideRead } from '@/hooks/learn/useGuideProgress';
import { mergeClassNames } from '@/lib/classNames';
import { estimateReadingMinutes } from '@/lib/learn/guideText';

function ReadBadge({ guideId }) {
  const isRead = useIsGuideRead(guideId);
  if (isRead === undefined) {
    return null;
  }
  return isRead ? (
    <Badge label="Read" hue="green" icon={Check} />
  ) : (
    <Badge label="Unread" hue="blue" />
  );
}

/** A cell of the guide grid. With `isFullWidth`, the cover is beside the title instead of above it. */
export function GuideCard({ guide, isFullWidth }) {
  return (
    <Touchable
      onPress={() => openGuide(guide.id)}
      className={mergeClassNames(
        'flex-1 overflow-hidden rounded-card bg-card',
        isFullWidth && 'flex-row',
      )}
    >
      {isFullWidth ? (
        <CoverPanel guideId={guide.id} coverHeight={78} className="w-[104px]" />
      ) : (
        <CoverPanel guideId={guide.id} coverHeight={98} />
      )}
      <View className="shrink grow justify-between gap-1 p-3">
        <Text weight="semibold">{guide.title}</Text>
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-1">
          <Text variant="caption" color="muted-foreground">
            {estimateReadingMinutes(guide)} min
          </Text>
          <ReadBadge guideId={guide.id} />
        </View>
      </View>
    </Touchable>
  );
}
