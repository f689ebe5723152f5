import { Touchable } from '@/components/ui/buttons/Touchable';
import { CheckIndicator } from '@/components/ui/indicators/CheckIndicator';
import { BottomSheet } from '@/components/ui/overlays/BottomSheet';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { mergeClassNames } from '@/lib/classNames';

/**
 * A sheet that selects one of `options` (`[{ value, content }]`) and then closes. `content` is the
 * element before the row's indicator. Other props go to BottomSheet.
 */
export function RadioSheet({
  label,
  options,
  selectedValue,
  rowClassName,
  onSelect,
  onClose,
  ...props
}) {
  function selectValue(value) {
    onSelect(value);
    onClose();
  }

  return (
    <BottomSheet onClose={onClose} {...props}>
      <RowGroup role="radiogroup" aria-label={label}>
        {options.map(({ value, content }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => selectValue(value)}
            className={mergeClassNames('flex-row items-center gap-3 px-4 py-3', rowClassName)}
          >
            {content}
            <CheckIndicator isChecked={value === selectedValue} />
          </Touchable>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
