import { View } from 'react-native';

import { HUE_SURFACE_CLASS_NAMES } from '@/components/ui/cards/surfaces';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { mergeClassNames } from '@/lib/classNames';

export function Badge({ label, hue, icon, className }) {
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        HUE_SURFACE_CLASS_NAMES[hue],
        className,
      )}
    >
      {icon && <Icon icon={icon} color={hue} size={13} strokeWidth={2.5} />}
      <Text variant="footnote" weight="semibold" color={hue}>
        {label}
      </Text>
    </View>
  );
}
