type CountryNames = Record<string, string>;

/** Everyday names that replace CLDR's formal ones, for each language of the app. */
const OVERRIDES_BY_LANGUAGE: Record<string, CountryNames> = {
  en: {
    CD: 'DR Congo',
    CG: 'Congo',
    HK: 'Hong Kong',
    MM: 'Myanmar',
    MO: 'Macao',
    PS: 'Palestine',
    TR: 'Turkey',
    US: 'USA',
  },
  de: { CD: 'DR Kongo', CG: 'Kongo', HK: 'Hongkong', MO: 'Macau', PS: 'Palästina', US: 'USA' },
  fr: { CD: 'RD Congo', CG: 'Congo', HK: 'Hong Kong', MM: 'Myanmar', MO: 'Macao', PS: 'Palestine' },
  es: { CD: 'RD del Congo', HK: 'Hong Kong', MM: 'Myanmar', MO: 'Macao', PS: 'Palestina' },
  ar: { HK: 'هونغ كونغ', MM: 'ميانمار', MO: 'ماكاو', PS: 'فلسطين' },
};

/** Hermes has no `Intl.DisplayNames`, so the app ships Node's names as data. */
export function buildCountryNames(isoCodes: string[]): Record<string, CountryNames> {
  return Object.fromEntries(
    Object.entries(OVERRIDES_BY_LANGUAGE).map(([language, overrides]) => {
      const displayNames = new Intl.DisplayNames(language, { type: 'region' });
      const names = isoCodes.map((code) => [code, overrides[code] ?? displayNames.of(code)]);
      return [language, Object.fromEntries(names)];
    }),
  );
}
