import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/inputs/Chip';

/** One scrolling row of single-choice chips that runs to the screen edges. `labels` is keyed by value. */
export function ChipBar({ label, labels, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {Object.entries(labels).map(([optionValue, optionLabel]) => (
        <Chip
          key={optionValue}
          role="radio"
          label={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ScrollView>
  );
}
