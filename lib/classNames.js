import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins conditional class names. Of two conflicting Tailwind classes, the later one is kept. */
export function mergeClassNames(...classNames) {
  return twMerge(clsx(classNames));
}
