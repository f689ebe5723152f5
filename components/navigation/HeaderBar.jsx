import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '@/components/ui/text/Heading';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/**
 * The top bar of every screen. It is drawn in the React tree, so that it follows the text size
 * setting and also works inside the lock overlay, which has no navigator.
 */
export function HeaderBar({ title, left, right }) {
  const insets = useSafeAreaInsets();
  // Equal side widths centre the title. A compact layout gives that space to the title instead.
  const sideClassName = useIsCompactLayout() ? 'min-w-11' : 'min-w-24';

  return (
    <View className="bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center gap-1 px-2">
        <View className={`items-start ${sideClassName}`}>{left}</View>
        <View className="flex-1">
          {title ? (
            <Heading
              level={1}
              variant="reading"
              maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
              className="text-center"
            >
              {title}
            </Heading>
          ) : null}
        </View>
        <View className={`items-end ${sideClassName}`}>{right}</View>
      </View>
    </View>
  );
}
