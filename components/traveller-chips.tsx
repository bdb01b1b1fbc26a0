import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListCompanionsQuery } from '@/lib/api';

import { CompanionFormSheet } from './companion-form-sheet';
import { Chip } from './ui/chip';

/** A companion's id, or undefined for the buyer. */
export type AssigneeId = string | undefined;

interface TravellerChipsProps {
  role: 'radio' | 'checkbox';
  selectedIds: AssigneeId[];
  /** Also called with the id of a companion who was just added. */
  onPress: (assigneeId: AssigneeId) => void;
}

/** A chip for the buyer, one for each companion, and one that adds a companion. */
export function TravellerChips({ role, selectedIds, onPress }: TravellerChipsProps) {
  const { t } = useTranslation();
  const companions = useListCompanionsQuery().data?.items ?? [];
  const [isFormOpen, setIsFormOpen] = useState(false);
  const travellers = [{ id: undefined, name: t('companions.picker.me') }, ...companions];
  return (
    <View className="flex-row flex-wrap gap-2">
      {travellers.map(({ id, name }) => (
        <Chip
          key={id ?? 'buyer'}
          role={role}
          label={name}
          icon={selectedIds.includes(id) ? 'checkmark' : undefined}
          isSelected={selectedIds.includes(id)}
          onPress={() => onPress(id)}
        />
      ))}
      <Chip icon="add" label={t('companions.picker.add')} onPress={() => setIsFormOpen(true)} />
      <CompanionFormSheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        onSaved={({ id }) => onPress(id)}
      />
    </View>
  );
}
