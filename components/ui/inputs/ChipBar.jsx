import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/inputs/Chip';
import { useAppTheme } from '@/context/ThemeContext';

/**
 * One scrolling row of single-choice chips that runs to the screen edges, and scrolls the selected
 * chip towards its centre. `labels` is keyed by value.
 */
export function ChipBar({ label, labels, value, onChange }) {
  const { isMotionReduced } = useAppTheme();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const selectedChipRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(null);

  useEffect(() => {
    if (viewportWidth === null) {
      return;
    }
    selectedChipRef.current?.measureLayout(contentRef.current, (left, top, width) => {
      const offset = left + (width - viewportWidth) / 2;
      scrollViewRef.current?.scrollTo({ x: Math.max(offset, 0), animated: !isMotionReduced });
    });
  }, [value, viewportWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      className="-mx-4 shrink-0 grow-0"
    >
      <View ref={contentRef} collapsable={false} className="flex-row gap-2 px-4">
        {Object.entries(labels).map(([optionValue, optionLabel]) => (
          <Chip
            key={optionValue}
            ref={optionValue === value ? selectedChipRef : null}
            role="radio"
            label={optionLabel}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
