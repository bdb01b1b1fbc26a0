import countryNames from '@/assets/data/country-names.json';

import { COUNTRY_ALIASES, COUNTRY_PLACES } from './country-aliases';
import type { SearchTerms } from './search-index';

const ENGLISH_NAMES: Record<string, string> = countryNames.en;

/** Spells out what the country names abbreviate: `St. Kitts & Nevis`. */
function expandAbbreviations(name: string): string {
  return name.replace('&', 'and').replace('St.', 'Saint');
}

/** `name` is the country's name in the app's language. */
export function getCountryTerms(isoCode: string, name: string): SearchTerms {
  const englishName = ENGLISH_NAMES[isoCode] ?? name;
  return {
    name,
    aliases: [englishName, expandAbbreviations(englishName), ...(COUNTRY_ALIASES[isoCode] ?? [])],
    codes: [isoCode],
    places: COUNTRY_PLACES[isoCode] ?? [],
  };
}
