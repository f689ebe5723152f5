import { clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

// tailwind-merge does not read tailwind.config.js, so it must be given the custom radius.
const resolveConflicts = extendTailwindMerge({ extend: { theme: { borderRadius: ['card'] } } });

/** Joins conditional class names. Of two conflicting Tailwind classes, the later one is kept. */
export function mergeClassNames(...classNames) {
  return resolveConflicts(clsx(classNames));
}
