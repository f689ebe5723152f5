import { Touchable } from '@/components/ui/buttons/Touchable';
import { Text } from '@/components/ui/text/Text';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';

export function HeaderButton({ label, ...props }) {
  return (
    <Touchable aria-label={label} className="items-center justify-center px-2" {...props}>
      <Text
        weight="semibold"
        color="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
