import { View } from 'react-native';

import { Chip } from '@/components/ui/inputs/Chip';

/** Wrapping rows of single-choice chips. `labels` is keyed by value. */
export function ChipGroup({ label, labels, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {Object.entries(labels).map(([optionValue, optionLabel]) => (
        <Chip
          key={optionValue}
          role="radio"
          label={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
}
