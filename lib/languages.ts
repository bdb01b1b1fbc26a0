export const LANGUAGES = ['en', 'de', 'fr', 'es', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first of the phone's languages that the app speaks, else English. */
export function findSupportedLanguage(locales: { languageCode: string | null }[]): Language {
  const supported = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supported[0] ?? 'en';
}
