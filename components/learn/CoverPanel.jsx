import { View } from 'react-native';

import { GuideCover } from '@/components/illustrations/covers/GuideCover';
import { HUE_SURFACE_CLASS_NAMES } from '@/components/ui/cards/surfaces';
import { GUIDE_HUES } from '@/constants/guides';
import { mergeClassNames } from '@/lib/classNames';

/** A guide's cover, aligned to the bottom edge of a surface in the guide's hue. */
export function CoverPanel({ guideId, coverHeight, className }) {
  return (
    <View
      className={mergeClassNames(
        'items-center justify-end overflow-hidden',
        HUE_SURFACE_CLASS_NAMES[GUIDE_HUES[guideId]],
        className,
      )}
    >
      <GuideCover guideId={guideId} height={coverHeight} />
    </View>
  );
}
