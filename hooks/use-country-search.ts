import { useMemo } from 'react';

import { getCountryTerms } from '@/lib/search/country-terms';
import { buildSearchIndex, searchIndex } from '@/lib/search/search-index';

import { useFormatters } from './use-formatters';
import { useLanguage } from './use-language';

/** Returns the `isoCodes` that match `query`, best first. An empty query returns all, A to Z. */
export function useCountrySearch<IsoCode extends string>(
  isoCodes: readonly IsoCode[],
  query: string,
): IsoCode[] {
  const language = useLanguage();
  const { getCountryName } = useFormatters();
  const index = useMemo(() => {
    const { compare } = new Intl.Collator(language);
    const sortedIsoCodes = [...isoCodes].sort((first, second) =>
      compare(getCountryName(first), getCountryName(second)),
    );
    return buildSearchIndex(sortedIsoCodes, (code) => getCountryTerms(code, getCountryName(code)));
  }, [isoCodes, language, getCountryName]);
  return useMemo(() => searchIndex(index, query), [index, query]);
}
