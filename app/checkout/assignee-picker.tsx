import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompanionFormSheet } from '@/components/companion-form-sheet';
import { Chip } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section-label';
import { useListCompanionsQuery } from '@/lib/api';

interface AssigneePickerProps {
  /** Undefined stands for the buyer. */
  assigneeId: string | undefined;
  onChange: (assigneeId: string | undefined) => void;
}

export function AssigneePicker({ assigneeId, onChange }: AssigneePickerProps) {
  const { t } = useTranslation();
  const companions = useListCompanionsQuery().data?.items ?? [];
  const [isFormOpen, setIsFormOpen] = useState(false);
  const options = [{ id: undefined, name: t('companions.picker.me') }, ...companions];
  return (
    <>
      <SectionLabel>{t('companions.picker.label')}</SectionLabel>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ id, name }) => (
          <Chip
            key={id ?? 'me'}
            role="radio"
            label={name}
            icon={id === assigneeId ? 'checkmark' : undefined}
            isSelected={id === assigneeId}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip icon="add" label={t('companions.picker.add')} onPress={() => setIsFormOpen(true)} />
      </View>
      <CompanionFormSheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        onSaved={({ id }) => onChange(id)}
      />
    </>
  );
}
