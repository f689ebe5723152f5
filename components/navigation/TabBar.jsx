import { Platform, View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { useHapticPulse } from '@/hooks/useHapticPulse';

// iOS has no trait for `tab` or `tablist`. Its own `tabbar` role throws on Android.
const ROLE_PROPS = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Draws each tab from the `title` and `icon` of its options. Its height follows the text size. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const playHapticPulse = useHapticPulse();

  function selectTab(route) {
    playHapticPulse();
    navigation.navigate(route.name);
  }

  return (
    <View
      {...ROLE_PROPS}
      collapsable={false}
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted-foreground';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            className="flex-1 items-center gap-0.5 py-2"
          >
            <Icon icon={icon} color={color} size={26} strokeWidth={isSelected ? 2 : 1.5} />
            <Text
              variant="footnote"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
