import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useCompanionForm } from '@/hooks/use-companion-form';
import type { CompanionResponse } from '@/lib/api';

import { PhoneField } from './phone-field';
import { Button } from './ui/button';
import { Notice } from './ui/notice';
import { Sheet } from './ui/sheet';
import { Text } from './ui/text';
import { TextField } from './ui/text-field';

interface CompanionFormSheetProps {
  /** The companion to edit. Without one, the form adds a companion. */
  companion?: CompanionResponse;
  isOpen: boolean;
  onClose: () => void;
  onSaved?: (companion: CompanionResponse) => void;
}

function getPhoneHintKey(companion: CompanionResponse | undefined) {
  if (companion && !companion.canEditPhone) {
    return 'phoneLocked';
  }
  return companion?.claimStatus === 'waiting' ? 'phoneChangeHint' : 'phoneHint';
}

/** Closing the sheet keeps what was typed, for when it opens again. */
export function CompanionFormSheet({
  companion,
  isOpen,
  onClose,
  onSaved,
}: CompanionFormSheetProps) {
  const { t } = useTranslation();
  const phoneRef = useRef<TextInput>(null);
  const canEditPhone = companion?.canEditPhone ?? true;
  const { values, errors, changeValues, save } = useCompanionForm(companion, (savedCompanion) => {
    onClose();
    onSaved?.(savedCompanion);
  });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(companion ? 'companions.form.editTitle' : 'companions.add')}
    >
      <TextField
        label={t('companions.form.name')}
        placeholder={t('companions.form.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={canEditPhone ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() => (canEditPhone ? phoneRef.current?.focus() : save.run())}
        value={values.name}
        onChangeText={(name) => changeValues({ name })}
        error={errors.name}
      />
      <PhoneField
        ref={phoneRef}
        label={t('companions.form.phone')}
        // Autofill would offer the buyer's own number.
        autoComplete="off"
        editable={canEditPhone}
        value={values.phone}
        onChange={(phone) => changeValues({ phone })}
        onSubmitEditing={() => save.run()}
        error={errors.phone}
      />
      <Text variant="caption" color="muted">
        {t(`companions.form.${getPhoneHintKey(companion)}`)}
      </Text>
      {errors.form && <Notice tone="danger" message={errors.form} />}
      <Button label={t('companions.form.save')} onPress={save.run} isLoading={save.isRunning} />
    </Sheet>
  );
}
