import { Text } from '@/components/ui/text/Text';

/** A section heading. The screen's title is level 1. */
export function Heading({ variant = 'body', level = 2, ...props }) {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={variant}
      weight={['display', 'title', 'heading'].includes(variant) ? 'bold' : 'semibold'}
      {...props}
    />
  );
}
