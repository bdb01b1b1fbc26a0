import i18next from 'i18next';

import { buildCountry, DESTINATIONS, EUROPE, GLOBAL } from '@/dev/fixtures/catalog';
import { createFormatters } from '@/lib/formatters';
import { initializeI18n } from '@/lib/i18n';
import type { Language } from '@/lib/languages';

import { createDestinationSearch } from './destination-search';

const CATALOG = [...['ML', 'TN', 'UA'].map((isoCode) => buildCountry(isoCode)), ...DESTINATIONS];

function searchCatalog(query: string, language: Language = 'en', destinations = CATALOG) {
  const formatters = createFormatters(language, i18next.getFixedT(language));
  const { matches, country, namedIsoCodes } = createDestinationSearch(
    destinations,
    formatters,
  )(query);
  return {
    matchIds: matches.map(({ id }) => id),
    isoCode: country?.isoCode,
    namedIsoCodes,
    coveringIds: country?.coveredBy.map(({ id }) => id),
  };
}

beforeAll(initializeI18n);

test.each([
  ['  JAPAN ', 'jp'],
  ['cote divoire', 'ci'],
  ["Côte d'Ivoire", 'ci'],
  ['ivory coast', 'ci'],
  ['Türkiye', 'tr'],
  ['TÜRKİYE', 'tr'],
  ['U.K.', 'gb'],
  ['scotland', 'gb'],
  ['united states', 'us'],
  ['Holland', 'nl'],
  ['Dubai', 'ae'],
  ['Bali', 'id'],
  ['new york', 'us'],
  ['korea', 'kr'],
  ['JP', 'jp'],
  ['bosnia and herzegovina', 'ba'],
  ['saint vincent', 'vc'],
  ['tailand', 'th'],
  ['balk', 'balkans'],
  ['EU', 'europe'],
  ['worldwide', 'global'],
])('the best match for %j is %s', (query, expectedId) => {
  expect(searchCatalog(query).matchIds[0]).toBe(expectedId);
});

test.each<[Language, string, string]>([
  ['de', 'Griechenland', 'gr'],
  ['de', 'turkei', 'tr'],
  ['de', 'Greece', 'gr'],
  ['fr', 'etats unis', 'us'],
  ['es', 'japon', 'jp'],
  ['ar', 'اليابان', 'jp'],
  ['ar', 'يابان', 'jp'],
  ['ar', 'المانيا', 'de'],
  ['ar', 'دبي', 'ae'],
])('in language %s, the best match for %j is %s', (language, query, expectedId) => {
  expect(searchCatalog(query, language).matchIds[0]).toBe(expectedId);
});

test.each([
  ['an alias before the start of a name', 'uk', ['gb', 'ua']],
  ['a featured country before another', 'tu', ['tr', 'tn']],
  ['no similar name beside an exact place name', 'bali', ['id']],
])('ranks %s', (_rule, query, expectedIds) => {
  expect(searchCatalog(query).matchIds).toEqual(expectedIds);
});

test('lists the destinations that cover a country, cheapest first', () => {
  const destinations = [{ ...GLOBAL, lowestPriceCents: 900 }, EUROPE, buildCountry('FR')];

  expect(searchCatalog('paris', 'en', destinations).coveringIds).toEqual(['europe', 'global']);
});

test('finds the regions of a country that has no plans of its own', () => {
  expect(searchCatalog('austria')).toEqual({
    matchIds: [],
    isoCode: 'AT',
    coveringIds: ['europe', 'global'],
  });
});

test('names a country that no plan covers', () => {
  expect(searchCatalog('north korea')).toEqual({ matchIds: [], isoCode: 'KP', coveringIds: [] });
});

test.each([
  ['Turkey and Greece', ['TR', 'GR']],
  ['paris, london', ['FR', 'GB']],
  ['papua new guinea + fiji', ['PG', 'FJ']],
])('%j names the countries %j', (query, expectedIsoCodes) => {
  expect(searchCatalog(query).namedIsoCodes).toEqual(expectedIsoCodes);
});

test.each(['narnia', '.*', '?', '🙂'])('finds nothing for %j', (query) => {
  expect(searchCatalog(query)).toEqual({ matchIds: [], namedIsoCodes: [] });
});
