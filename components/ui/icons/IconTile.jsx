import { View } from 'react-native';

import { HUE_SURFACE_CLASS_NAMES } from '@/components/ui/cards/surfaces';
import { Icon } from '@/components/ui/icons/Icon';
import { mergeClassNames } from '@/lib/classNames';

export function IconTile({ icon, hue }) {
  return (
    <View
      className={mergeClassNames(
        'h-10 w-9 items-center justify-center rounded-b-lg rounded-t-[18px] pt-0.5',
        HUE_SURFACE_CLASS_NAMES[hue],
      )}
    >
      <Icon icon={icon} color={hue} />
    </View>
  );
}
