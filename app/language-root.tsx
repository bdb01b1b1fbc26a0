import { useLocales } from 'expo-localization';
import i18next from 'i18next';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';

import { useDevice } from '@/hooks/use-device';
import { FormattersContext } from '@/hooks/use-formatters';
import { LanguageContext } from '@/hooks/use-language';
import { useStoredValue } from '@/hooks/use-stored-value';
import { createFormatters } from '@/lib/formatters';
import { findSupportedLanguage } from '@/lib/languages';
import { languagePreference } from '@/lib/store/preferences';

interface LanguageRootProps {
  waitUntilSaved: () => Promise<void>;
  children: ReactNode;
}

/** Applies the chosen language, else the phone's, to text, formats and layout direction. */
export function LanguageRoot({ waitUntilSaved, children }: LanguageRootProps) {
  const { layoutDirection } = useDevice();
  const [preference] = useStoredValue(languagePreference);
  const phoneLanguage = findSupportedLanguage(useLocales());
  const language = preference === 'system' ? phoneLanguage : preference;
  const formatters = useMemo(
    () => createFormatters(language, i18next.getFixedT(language)),
    [language],
  );

  useLayoutEffect(() => {
    void i18next.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    // A change of direction reloads the app, which must find the new preference saved.
    void waitUntilSaved().then(() => layoutDirection.setRightToLeft(language === 'ar'));
  }, [language, layoutDirection, waitUntilSaved]);

  return (
    <LanguageContext value={language}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </LanguageContext>
  );
}
