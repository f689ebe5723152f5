import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { mergeClassNames } from '@/lib/classNames';

const STATUS_APPEARANCES = {
  selectable: {},
  unselected: { textColor: 'muted-foreground' },
  correct: {
    icon: Check,
    labelSuffix: ', right answer',
    rowClassName: 'border-green bg-green-surface',
    markerClassName: 'bg-green',
  },
  incorrect: {
    icon: X,
    labelSuffix: ', your answer, not right',
    rowClassName: 'border-amber bg-amber-surface',
    markerClassName: 'bg-amber',
  },
};

/** `status` is a key of STATUS_APPEARANCES. */
export function QuizOption({ letter, text, status, onPress }) {
  const {
    icon,
    labelSuffix = '',
    textColor,
    rowClassName,
    markerClassName,
  } = STATUS_APPEARANCES[status];

  return (
    <Touchable
      aria-label={`${letter}. ${text}${labelSuffix}`}
      disabled={status !== 'selectable'}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-14 flex-row items-center gap-3 rounded-card border-2 border-card bg-card px-3 py-2',
        rowClassName,
      )}
    >
      <View
        className={mergeClassNames(
          'h-9 w-8 items-center justify-center rounded-b-lg rounded-t-2xl bg-background pt-0.5',
          markerClassName,
        )}
      >
        {icon ? (
          <Icon icon={icon} color="background" size={18} strokeWidth={3} />
        ) : (
          <Text
            weight="bold"
            color={textColor ?? 'primary'}
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {letter}
          </Text>
        )}
      </View>
      <Text weight="medium" color={textColor} className="flex-1">
        {text}
      </Text>
    </Touchable>
  );
}
