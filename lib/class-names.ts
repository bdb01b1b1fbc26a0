import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: ['control'] } },
});

/** Joins class names. Where two set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
