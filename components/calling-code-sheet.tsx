import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useLanguage } from '@/hooks/use-language';
import { normalizeSearchText } from '@/lib/text-input';

import { Flag } from './flag';
import { Divider } from './ui/divider';
import { ListRow } from './ui/list-row';
import { SearchField } from './ui/search-field';
import { Sheet } from './ui/sheet';
import { Text } from './ui/text';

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
  const language = useLanguage();
  const { getCountryName } = useFormatters();
  const [query, setQuery] = useState('');
  const options = useMemo(() => {
    const collator = new Intl.Collator(language);
    return getCountries()
      .map((country) => {
        const name = getCountryName(country);
        const callingCode = `+${getCountryCallingCode(country)}`;
        const searchText = normalizeSearchText(`${name} ${country} ${callingCode}`);
        return { country, name, callingCode, searchText };
      })
      .sort((first, second) => collator.compare(first.name, second.name));
  }, [getCountryName, language]);
  const searchText = normalizeSearchText(query).replace(/^00/, '+');

  return (
    <>
      <SearchField label={t('common.phone.searchCountry')} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={options.filter((option) => option.searchText.includes(searchText))}
        keyExtractor={(option) => option.country}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            {t('common.phone.noCountry')}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            value={`\u200e${item.callingCode}`}
            leading={<Flag isoCode={item.country} size={28} />}
            hasChevron={false}
            onPress={() => onSelect(item.country)}
          />
        )}
      />
    </>
  );
}
