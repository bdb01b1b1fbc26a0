import countryNames from '@/assets/data/country-names.json';
import type { Destination } from '@/lib/api';
import type { Formatters } from '@/lib/formatters';
import { getCountryTerms } from '@/lib/search/country-terms';
import {
  buildSearchIndex,
  findNamedItems,
  searchIndex,
  type SearchTerms,
} from '@/lib/search/search-index';

export const ALL_ISO_CODES = Object.keys(countryNames.en);

const REGION_ALIASES: Record<string, string[]> = {
  asia: ['Southeast Asia'],
  europe: ['EU', 'European Union', 'Schengen'],
  global: ['World', 'Worldwide', 'International'],
  'global-plus': ['World', 'Worldwide', 'International'],
  'latin-america': ['South America', 'Central America'],
  'middle-east': ['Gulf'],
  oceania: ['Pacific'],
};

/** A destination, or a country that has no plans of its own. */
interface Candidate {
  destination?: Destination;
  isoCode?: string;
}

export interface DestinationSearchResult {
  /** The destinations that the query names, best first. */
  matches: Destination[];
  /** The best match, if it is a country, with the regional and global destinations that cover it. */
  country?: { isoCode: string; coveredBy: Destination[] };
  /** When nothing matches the whole query: the countries that its parts name. */
  namedIsoCodes?: string[];
}

type Names = Pick<Formatters, 'getCountryName' | 'getDestinationName'>;

function getTerms({ destination, isoCode = '' }: Candidate, names: Names): SearchTerms {
  if (!destination || destination.type === 'country') {
    return getCountryTerms(isoCode, names.getCountryName(isoCode));
  }
  const aliases = [destination.name, ...(REGION_ALIASES[destination.id] ?? [])];
  return { name: names.getDestinationName(destination), aliases, codes: [], places: [] };
}

export function listFeatured(destinations: Destination[]): Destination[] {
  return destinations
    .filter(({ featuredRank }) => featuredRank !== null)
    .sort((first, second) => (first.featuredRank ?? 0) - (second.featuredRank ?? 0));
}

/** Among equally good matches, featured destinations come first and the rest keep their order. */
export function createDestinationSearch(destinations: Destination[], names: Names) {
  const destinationCandidates = [...new Set([...listFeatured(destinations), ...destinations])].map(
    (destination): Candidate => ({
      destination,
      isoCode: destination.type === 'country' ? destination.isoCodes[0] : undefined,
    }),
  );
  const ownIsoCodes = new Set(destinationCandidates.map(({ isoCode }) => isoCode));
  const otherCandidates = ALL_ISO_CODES.filter((isoCode) => !ownIsoCodes.has(isoCode)).map(
    (isoCode): Candidate => ({ isoCode }),
  );
  const index = buildSearchIndex([...destinationCandidates, ...otherCandidates], (candidate) =>
    getTerms(candidate, names),
  );
  const regions = destinations
    .filter(({ type }) => type !== 'country')
    .sort(
      (first, second) =>
        first.lowestPriceCents - second.lowestPriceCents ||
        first.isoCodes.length - second.isoCodes.length,
    );

  function listRegionsCovering(isoCode = ''): Destination[] {
    return regions.filter(({ isoCodes }) => isoCodes.includes(isoCode));
  }

  return function searchDestinations(query: string): DestinationSearchResult {
    const candidates = searchIndex(index, query);
    if (candidates.length === 0) {
      const namedIsoCodes = findNamedItems(index, query).flatMap(({ isoCode }) => isoCode ?? []);
      return { matches: [], namedIsoCodes };
    }
    const matches = candidates.flatMap(({ destination }) => destination ?? []);
    const bestCandidate =
      candidates.find(
        ({ destination, isoCode }) => destination || listRegionsCovering(isoCode).length > 0,
      ) ?? candidates[0];
    const isoCode = bestCandidate?.isoCode;
    if (isoCode === undefined) {
      return { matches };
    }
    const coveredBy = listRegionsCovering(isoCode).filter((region) => !matches.includes(region));
    return { matches, country: { isoCode, coveredBy } };
  };
}
