import { createContext, use } from 'react';

import type { Language } from '@/lib/languages';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useIsRightToLeft(): boolean {
  return useLanguage() === 'ar';
}
