import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountrySearchList } from '@/components/country-search-list';
import { Flag } from '@/components/flag';
import { Button } from '@/components/ui/button';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { useCountrySearch } from '@/hooks/use-country-search';
import { useFormatters } from '@/hooks/use-formatters';

import { ALL_ISO_CODES } from '../destination-search';

interface CountryPickerProps {
  selectedIsoCodes: string[];
  onToggle: (isoCode: string) => void;
  onClose: () => void;
}

export function CountryPickerSheet({ isOpen, ...props }: CountryPickerProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      onClose={props.onClose}
      title={t('shop.trip.countriesLabel')}
    >
      <CountryPicker {...props} />
    </Sheet>
  );
}

function CountryPicker({ selectedIsoCodes, onToggle, onClose }: CountryPickerProps) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  const [query, setQuery] = useState('');
  const matches = useCountrySearch(ALL_ISO_CODES, query);
  // Choosing a search result empties the field for the next country, and moves the choice on top.
  const [pinnedIsoCodes, setPinnedIsoCodes] = useState(selectedIsoCodes);
  const isoCodes = query === '' ? [...new Set([...pinnedIsoCodes, ...matches])] : matches;

  function toggleCountry(isoCode: string): void {
    onToggle(isoCode);
    if (query !== '') {
      setPinnedIsoCodes([...selectedIsoCodes, isoCode]);
      setQuery('');
    }
  }

  return (
    <>
      <CountrySearchList
        searchLabel={t('shop.trip.searchCountry')}
        query={query}
        onChangeQuery={setQuery}
        isoCodes={isoCodes}
        emptyMessage={t('shop.trip.noCountry')}
        renderCountry={(isoCode) => (
          <OptionRow
            type="checkbox"
            title={getCountryName(isoCode)}
            leading={<Flag isoCode={isoCode} size={28} />}
            isSelected={selectedIsoCodes.includes(isoCode)}
            onPress={() => toggleCountry(isoCode)}
          />
        )}
      />
      <View className="pb-3">
        <Button
          label={
            selectedIsoCodes.length > 0
              ? t('shop.trip.doneWithCount', { count: selectedIsoCodes.length })
              : t('shop.trip.done')
          }
          onPress={onClose}
        />
      </View>
    </>
  );
}
