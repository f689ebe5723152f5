import { Touchable } from '@/components/ui/buttons/Touchable';
import { CheckIndicator } from '@/components/ui/indicators/CheckIndicator';
import { mergeClassNames } from '@/lib/classNames';

/** An option in a RowGroup that has the radiogroup role. `children` precede its indicator. */
export function RadioRow({ isSelected, onPress, className, children }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames('flex-row items-center gap-3 px-4 py-3', className)}
    >
      {children}
      <CheckIndicator isChecked={isSelected} />
    </Touchable>
  );
}
