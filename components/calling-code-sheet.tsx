import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountrySearch } from '@/hooks/use-country-search';
import { useFormatters } from '@/hooks/use-formatters';
import { extractDigits, normalizeDigits } from '@/lib/text-input';

import { CountrySearchList } from './country-search-list';
import { Flag } from './flag';
import { ListRow } from './ui/list-row';
import { Sheet } from './ui/sheet';

const COUNTRIES = getCountries();

interface CallingCodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (country: CountryCode) => void;
}

export function CallingCodeSheet({ isOpen, onClose, onSelect }: CallingCodeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={t('common.phone.chooseCountry')}>
      <CallingCodeList onSelect={onSelect} />
    </Sheet>
  );
}

function CallingCodeList({ onSelect }: Pick<CallingCodeSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  const [query, setQuery] = useState('');
  const callingCodeQuery = extractDigits(query).replace(/^0+/, '');
  const countries = useCountrySearch(COUNTRIES, normalizeDigits(query).replace(/[+\d]/g, ''));
  return (
    <CountrySearchList
      searchLabel={t('common.phone.searchCountry')}
      query={query}
      onChangeQuery={setQuery}
      isoCodes={countries.filter((country) =>
        getCountryCallingCode(country).startsWith(callingCodeQuery),
      )}
      emptyMessage={t('common.phone.noCountry')}
      renderCountry={(country) => (
        <ListRow
          title={getCountryName(country)}
          value={`\u200e+${getCountryCallingCode(country)}`}
          leading={<Flag isoCode={country} size={28} />}
          hasChevron={false}
          onPress={() => onSelect(country)}
        />
      )}
    />
  );
}
