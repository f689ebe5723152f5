import { View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Text } from '@/components/ui/text/Text';
import { TIMER_KINDS } from '@/constants/study';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { mergeClassNames } from '@/lib/classNames';

function PresetButton({ minutes, isSelected, ...props }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={mergeClassNames(
        'items-center rounded-b-xl rounded-t-[25px] px-1 pb-2 pt-3',
        !isCompactLayout && 'min-w-[51px]',
        isSelected ? 'bg-primary' : 'bg-background',
      )}
      {...props}
    >
      <Text variant="heading" color={isSelected ? 'primary-foreground' : 'foreground'}>
        {minutes}
      </Text>
      <Text variant="footnote" color={isSelected ? 'primary-foreground' : 'muted-foreground'}>
        min
      </Text>
    </Touchable>
  );
}

/** `value` is `{ kind, plannedMinutes }`. */
export function TimerPresetPicker({ value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label="Timer length"
      className="flex-row flex-wrap justify-center gap-x-4 gap-y-3"
    >
      {Object.entries(TIMER_KINDS).map(([kind, { label, presetMinutes }]) => (
        <View key={kind} className="items-center gap-1.5">
          <Text variant="caption" weight="semibold" color="muted-foreground">
            {label}
          </Text>
          <View className="flex-row gap-1.5">
            {presetMinutes.map((plannedMinutes) => (
              <PresetButton
                key={plannedMinutes}
                aria-label={`${label}, ${plannedMinutes} minutes`}
                minutes={plannedMinutes}
                isSelected={value.kind === kind && value.plannedMinutes === plannedMinutes}
                onPress={() => onChange({ kind, plannedMinutes })}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
