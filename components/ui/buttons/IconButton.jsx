import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { mergeClassNames } from '@/lib/classNames';

export function IconButton({
  label,
  icon,
  color = 'primary',
  size = 22,
  isFilled,
  disabled,
  className,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={mergeClassNames(
        'items-center justify-center rounded-full',
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={color} size={size} isFilled={isFilled} />
    </Touchable>
  );
}
