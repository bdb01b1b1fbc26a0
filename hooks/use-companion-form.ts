import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCreateCompanionMutation,
  useGetMeQuery,
  useUpdateCompanionMutation,
  type CompanionResponse,
} from '@/lib/api';
import { getErrorBody } from '@/lib/api/api-error';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { createEmptyPhoneInput, parsePhoneInput, toInternationalNumber } from '@/lib/phone-number';

import { useAsyncAction } from './use-async-action';

type Field = 'name' | 'phone';

const FIELDS_BY_ERROR_CODE: Record<string, Field> = {
  invalid_companion_name: 'name',
  invalid_phone: 'phone',
  phone_cannot_receive_sms: 'phone',
  companion_phone_is_own: 'phone',
  companion_phone_locked: 'phone',
  companion_already_exists: 'phone',
};

/** The state of the form that adds a companion, or edits `companion`. The server validates it. */
export function useCompanionForm(
  companion: CompanionResponse | undefined,
  onSaved: (companion: CompanionResponse) => void,
) {
  const { t } = useTranslation();
  const [createCompanion] = useCreateCompanionMutation();
  const [updateCompanion] = useUpdateCompanionMutation();
  const emptyPhone = createEmptyPhoneInput(useGetMeQuery().data?.homeCountry);
  const initialValues = {
    name: companion?.name ?? '',
    phone: companion ? parsePhoneInput(companion.phone, emptyPhone.country) : emptyPhone,
  };
  const [edits, setEdits] = useState<Partial<typeof initialValues>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const values = { ...initialValues, ...edits };
  const isNameMissing = values.name.trim() === '';
  const isPhoneMissing = values.phone.number === '';

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (isNameMissing || isPhoneMissing) {
      playErrorHaptic();
      return;
    }
    const companionRequest = { name: values.name, phone: toInternationalNumber(values.phone) };
    const request = companion
      ? updateCompanion({ companionId: companion.id, companionRequest })
      : createCompanion({ companionRequest });
    const savedCompanion = await request.unwrap();
    playSuccessHaptic();
    setEdits({});
    setHasSubmitted(false);
    onSaved(savedCompanion);
  });

  function changeValues(changes: typeof edits): void {
    setEdits({ ...edits, ...changes });
    save.clearError();
  }

  const errorField = FIELDS_BY_ERROR_CODE[getErrorBody(save.error)?.code ?? ''] ?? 'form';
  const errors: Partial<Record<Field | 'form', string>> = {
    name: hasSubmitted && isNameMissing ? t('companions.form.nameMissing') : undefined,
    phone: hasSubmitted && isPhoneMissing ? t('companions.form.phoneMissing') : undefined,
    [errorField]: save.errorMessage,
  };
  return { values, errors, changeValues, save };
}
