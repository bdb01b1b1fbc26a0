import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useLanguage } from '@/hooks/use-language';
import type { Destination, DestinationType } from '@/lib/api';

import { createDestinationSearch, listFeatured } from './destination-search';

export interface ShopSection {
  id: string;
  title: string;
  destinations: Destination[];
}

interface ShopSections {
  sections: ShopSection[];
  /** The name of the country that the search found, whether or not a plan covers it. */
  countryName?: string;
  /** The countries that the search names or found. */
  isoCodes: string[];
}

/** The search results for `query`, or the destinations of `segment` while `query` is empty. */
export function useShopSections(
  destinations: Destination[] | undefined,
  segment: DestinationType,
  query: string,
): ShopSections {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatters = useFormatters();

  const sortedDestinations = useMemo(() => {
    const { compare } = new Intl.Collator(language);
    const { getDestinationName } = formatters;
    return [...(destinations ?? [])].sort((first, second) =>
      compare(getDestinationName(first), getDestinationName(second)),
    );
  }, [destinations, formatters, language]);

  const searchDestinations = useMemo(
    () => createDestinationSearch(sortedDestinations, formatters),
    [sortedDestinations, formatters],
  );

  return useMemo(() => {
    if (query === '') {
      const inSegment = sortedDestinations.filter(({ type }) => type === segment);
      const featured = listFeatured(inSegment);
      const title = t(`shop.sections.${segment}`);
      if (segment !== 'country') {
        const featuredFirst = [...new Set([...featured, ...inSegment])];
        return { isoCodes: [], sections: [{ id: segment, title, destinations: featuredFirst }] };
      }
      return {
        isoCodes: [],
        sections: [
          { id: 'featured', title: t('shop.sections.featured'), destinations: featured },
          { id: segment, title, destinations: inSegment },
        ],
      };
    }
    const { matches, country, namedIsoCodes = [] } = searchDestinations(query);
    const countryName = country && formatters.getCountryName(country.isoCode);
    return {
      countryName,
      isoCodes: country ? [country.isoCode] : namedIsoCodes,
      sections: [
        { id: 'matches', title: t('shop.sections.matches'), destinations: matches },
        {
          id: 'coveredBy',
          title: t('shop.sections.coveredBy', { country: countryName }),
          destinations: country?.coveredBy ?? [],
        },
      ],
    };
  }, [formatters, query, searchDestinations, segment, sortedDestinations, t]);
}
