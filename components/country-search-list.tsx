import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { Divider } from './ui/divider';
import { SearchField } from './ui/search-field';
import { Text } from './ui/text';

interface CountrySearchListProps<IsoCode extends string> {
  searchLabel: string;
  query: string;
  onChangeQuery: (query: string) => void;
  /** The countries that match `query`. */
  isoCodes: IsoCode[];
  emptyMessage: string;
  renderCountry: (isoCode: IsoCode) => ReactElement;
}

/** A search field above a list of countries, for a `Sheet` with `isFullHeight`. */
export function CountrySearchList<IsoCode extends string>({
  searchLabel,
  query,
  onChangeQuery,
  isoCodes,
  emptyMessage,
  renderCountry,
}: CountrySearchListProps<IsoCode>) {
  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={onChangeQuery} />
      <BottomSheetFlatList
        data={isoCodes}
        keyExtractor={(isoCode) => isoCode}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            {emptyMessage}
          </Text>
        }
        renderItem={({ item }) => renderCountry(item)}
      />
    </>
  );
}
