import { cva } from 'class-variance-authority';
import { ActivityIndicator } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { useThemeColors } from '@/hooks/useThemeColors';

const getButtonClassName = cva('flex-row items-center justify-center gap-2 rounded-xl', {
  variants: {
    variant: {
      primary: 'min-h-12 bg-primary px-4 py-2',
      secondary: 'min-h-12 bg-card px-4 py-2',
      // For use on a card, where `secondary` would have no contrast.
      inset: 'min-h-12 bg-background px-4 py-2',
      destructive: 'min-h-12 bg-destructive px-4 py-2',
      'destructive-secondary': 'min-h-12 bg-card px-4 py-2',
      link: '',
    },
    disabled: { true: 'opacity-40' },
  },
});

const LABEL_COLORS_BY_VARIANT = {
  primary: 'primary-foreground',
  secondary: 'primary',
  inset: 'primary',
  destructive: 'primary-foreground',
  'destructive-secondary': 'destructive',
  link: 'primary',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  className,
  ...props
}) {
  const colors = useThemeColors();
  const labelColor = LABEL_COLORS_BY_VARIANT[variant];

  return (
    <Touchable
      // Without a label, Android keeps "busy" as the name of a button that was once busy.
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      className={getButtonClassName({ variant, disabled, className })}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={labelColor} />}
      <Text weight="semibold" color={labelColor} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
