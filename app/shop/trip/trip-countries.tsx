import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/flag';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';

import { toggleItem } from '../toggle-item';
import { CountryPickerSheet } from './country-picker-sheet';
import { MIN_TRIP_COUNTRY_COUNT } from './trip-comparison';

interface TripCountriesProps {
  isoCodes: string[];
  onChange: (isoCodes: string[]) => void;
}

export function TripCountries({ isoCodes, onChange }: TripCountriesProps) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const toggleCountry = (isoCode: string) => onChange(toggleItem(isoCodes, isoCode));
  return (
    <Card className="gap-3">
      <Text role="heading" variant="subheading">
        {t('shop.trip.countriesLabel')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {isoCodes.map((isoCode) => (
          <Touchable
            key={isoCode}
            label={t('shop.trip.removeCountry', { country: getCountryName(isoCode) })}
            onPress={() => toggleCountry(isoCode)}
            className="min-h-11 max-w-full flex-row items-center gap-2 rounded-xl bg-subtle px-2.5"
          >
            <Flag isoCode={isoCode} size={22} />
            <Text weight="bold" className="shrink" style={{ fontSize: 14 }}>
              {getCountryName(isoCode)}
            </Text>
            <Icon name="close" size={16} color="muted" />
          </Touchable>
        ))}
        <Chip
          icon="add"
          label={t('shop.trip.addCountries')}
          isSelected={isoCodes.length < MIN_TRIP_COUNTRY_COUNT}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <CountryPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIsoCodes={isoCodes}
        onToggle={toggleCountry}
      />
    </Card>
  );
}
