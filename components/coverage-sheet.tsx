import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountrySearch } from '@/hooks/use-country-search';
import { useFormatters } from '@/hooks/use-formatters';
import type { Plan } from '@/lib/api';
import { formatNetworks } from '@/lib/plans';

import { CountrySearchList } from './country-search-list';
import { Flag } from './flag';
import { ListGroup } from './ui/list-group';
import { ListRow } from './ui/list-row';
import { Sheet } from './ui/sheet';
import { Text } from './ui/text';

const MAX_COUNTRY_COUNT_WITHOUT_SEARCH = 6;

type Coverage = Pick<Plan, 'countryCodes' | 'networks'>;

interface CoverageSheetProps {
  plan: Coverage;
  isOpen: boolean;
  onClose: () => void;
}

/** The countries in which a plan works, each with its networks. */
export function CoverageSheet({ plan, isOpen, onClose }: CoverageSheetProps) {
  const { t } = useTranslation();
  const countryCount = plan.countryCodes.length;
  const hasSearch = countryCount > MAX_COUNTRY_COUNT_WITHOUT_SEARCH;
  return (
    <Sheet
      isFullHeight={hasSearch}
      isOpen={isOpen}
      onClose={onClose}
      title={t('shop.coverage.title', { count: countryCount })}
    >
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {t('shop.coverage.speedNote')}
      </Text>
      {hasSearch ? <SearchableCountries plan={plan} /> : <AllCountries plan={plan} />}
    </Sheet>
  );
}

function AllCountries({ plan }: { plan: Coverage }) {
  const isoCodes = useCountrySearch(plan.countryCodes, '');
  return (
    <ListGroup>
      {isoCodes.map((isoCode) => (
        <CountryRow key={isoCode} isoCode={isoCode} plan={plan} />
      ))}
    </ListGroup>
  );
}

function SearchableCountries({ plan }: { plan: Coverage }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isoCodes = useCountrySearch(plan.countryCodes, query);
  return (
    <CountrySearchList
      searchLabel={t('shop.coverage.search')}
      query={query}
      onChangeQuery={setQuery}
      isoCodes={isoCodes}
      emptyMessage={t('shop.coverage.noMatch', { query: query.trim() })}
      renderCountry={(isoCode) => <CountryRow isoCode={isoCode} plan={plan} />}
    />
  );
}

function CountryRow({ isoCode, plan }: { isoCode: string; plan: Coverage }) {
  const { getCountryName } = useFormatters();
  return (
    <ListRow
      title={getCountryName(isoCode)}
      subtitle={formatNetworks(plan.networks.filter(({ country }) => country === isoCode))}
      leading={<Flag isoCode={isoCode} size={32} />}
    />
  );
}
