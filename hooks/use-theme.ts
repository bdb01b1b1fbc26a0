import { createContext, use } from 'react';

import { themes, type Theme } from '@/lib/theme';

export const ThemeContext = createContext<Theme>(themes.light);

/** Returns the active theme, for colours that a class name cannot set. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
