import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { MoodButton } from '@/components/feelings/MoodButton';
import { MoodPromptCard } from '@/components/feelings/MoodPromptCard';
import { ErrorMessage } from '@/components/ui/feedback/ErrorMessage';
import { MOODS } from '@/constants/feelings';
import { mergeClassNames } from '@/lib/classNames';

/** Holds one of MOODS, or `null`. */
export function MoodField({ name }) {
  const { field, fieldState } = useController({ name });
  return (
    <View className="gap-2">
      <MoodPromptCard>
        <View role="radiogroup" aria-label="Mood" className="flex-row px-2 pb-1 pt-3">
          {MOODS.map((mood) => (
            <MoodButton
              key={mood}
              mood={mood}
              role="radio"
              aria-checked={mood === field.value}
              onPress={() => field.onChange(mood)}
              className={mergeClassNames(
                'rounded-b-xl rounded-t-[34px] border-2 py-1.5',
                mood === field.value
                  ? 'border-primary bg-background'
                  : 'border-transparent bg-transparent',
              )}
            />
          ))}
        </View>
      </MoodPromptCard>
      <ErrorMessage message={fieldState.error?.message} />
    </View>
  );
}
