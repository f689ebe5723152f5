import Check from 'lucide-react-native/icons/check';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { mergeClassNames } from '@/lib/classNames';

/** `role` is 'radio' in a single-choice group and 'checkbox' in a multiple-choice group. */
export function Chip({ label, role, isSelected, ...props }) {
  const color = isSelected ? 'primary-foreground' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      className={mergeClassNames(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-3.5',
        isSelected ? 'bg-primary' : 'bg-card',
      )}
      {...props}
    >
      {isSelected && role === 'checkbox' && <Icon icon={Check} color={color} size={16} />}
      <Text weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
