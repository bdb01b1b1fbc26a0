import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useLanguage } from '@/hooks/use-language';
import { useStoredValue } from '@/hooks/use-stored-value';
import { findSupportedLanguage, LANGUAGES, type Language } from '@/lib/languages';
import { languagePreference } from '@/lib/store/preferences';

import { ChoiceRow } from './choice-row';

// Never translated, so that a reader finds their language whichever one is showing.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  ar: 'العربية',
};

export function LanguageRow() {
  const { t } = useTranslation();
  const [preference, setPreference] = useStoredValue(languagePreference);
  const language = useLanguage();
  const phoneLanguage = findSupportedLanguage(useLocales());
  return (
    <ChoiceRow
      icon="language"
      title={t('account.language.title')}
      summary={LANGUAGE_NAMES[language]}
      options={[
        {
          value: 'system',
          title: t('account.language.system'),
          subtitle: LANGUAGE_NAMES[phoneLanguage],
        },
        ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
      ]}
      value={preference}
      onChange={setPreference}
    >
      <Notice message={t('account.language.restart')} />
    </ChoiceRow>
  );
}
