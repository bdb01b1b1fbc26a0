import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';

export const resources = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  ar: { translation: ar },
};
