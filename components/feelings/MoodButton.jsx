import { MoodIcon } from '@/components/illustrations/MoodIcon';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Text } from '@/components/ui/text/Text';
import { MOOD_LABELS } from '@/constants/feelings';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { mergeClassNames } from '@/lib/classNames';

/** One of five equal columns in a row. It takes the props of Touchable. */
export function MoodButton({ mood, className, ...props }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Touchable className={mergeClassNames('flex-1 items-center gap-1', className)} {...props}>
      <MoodIcon mood={mood} size={isCompactLayout ? 42 : 52} />
      <Text
        variant={isCompactLayout ? 'footnote' : 'caption'}
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      >
        {MOOD_LABELS[mood]}
      </Text>
    </Touchable>
  );
}
