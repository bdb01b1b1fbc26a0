// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    resources,
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
}
