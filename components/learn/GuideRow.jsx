import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { CoverPanel } from '@/components/learn/CoverPanel';
import { openGuide } from '@/components/navigation/routeActions';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { findGuide } from '@/content/guides';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** Opens a guide. The optional `caption` is shown above its title. */
export function GuideRow({ guideId, caption }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Touchable
      onPress={() => openGuide(guideId)}
      className="flex-row overflow-hidden rounded-card bg-card"
    >
      <CoverPanel
        guideId={guideId}
        coverHeight={70}
        className={isCompactLayout ? 'w-20' : 'w-28'}
      />
      <View className="flex-1 flex-row items-center gap-1 py-2.5 pl-3 pr-4">
        <View className="flex-1">
          {caption ? (
            <Text variant="caption" color="muted-foreground">
              {caption}
            </Text>
          ) : null}
          <Text weight="semibold">{findGuide(guideId).title}</Text>
        </View>
        <Icon icon={ChevronRight} color="muted-foreground" size={18} />
      </View>
    </Touchable>
  );
}
