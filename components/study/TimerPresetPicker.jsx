import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIMER_KINDS } from '@/constants/study';
import { useThemeColors } from '@/hooks/useThemeColors';

function PresetButton({ minutes, hue, isSelected, ...props }) {
  const colors = useThemeColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className="min-w-[51px] items-center rounded-b-xl rounded-t-[25px] px-2 pb-2 pt-3"
      style={{ backgroundColor: isSelected ? colors[hue] : colors.background }}
      {...props}
    >
      <Text variant="heading" color={isSelected ? 'background' : 'foreground'}>
        {minutes}
      </Text>
      <Text variant="footnote" color={isSelected ? 'background' : 'muted-foreground'}>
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
      className="flex-row flex-wrap justify-center gap-x-5 gap-y-3"
    >
      {Object.entries(TIMER_KINDS).map(([kind, { label, hue, presetMinutes }]) => (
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
                hue={hue}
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
