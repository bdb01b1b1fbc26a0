import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/use-async-action';
import type { ReferralResult } from '@/lib/api';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { parseReferralCode } from '@/lib/referral-code';

import { Button } from './ui/button';
import { Text } from './ui/text';
import { TextField } from './ui/text-field';

export type ReferralRefusal = Exclude<ReferralResult, 'applied'>;

interface InviteCodeFormProps {
  initialCode?: string;
  submitLabel: string;
  /** Receives a well-formed code. Resolves to the server's refusal, if there is one. */
  onSubmit: (code: string) => Promise<ReferralRefusal | void>;
}

export function InviteCodeForm({ initialCode = '', submitLabel, onSubmit }: InviteCodeFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialCode);
  const [refusal, setRefusal] = useState<ReferralRefusal | 'malformed'>();

  const submit = useAsyncAction(async () => {
    setRefusal(undefined);
    const code = parseReferralCode(text);
    const nextRefusal = code ? await onSubmit(code) : 'malformed';
    if (nextRefusal) {
      playErrorHaptic();
      setRefusal(nextRefusal);
    } else {
      playSuccessHaptic();
    }
  });

  function changeText(nextText: string): void {
    setText(nextText);
    setRefusal(undefined);
    submit.clearError();
  }

  const paste = useAsyncAction(async () => {
    const clipboardText = await getStringAsync();
    changeText(parseReferralCode(clipboardText) ?? clipboardText);
  });

  return (
    <>
      <Text color="muted">{t('referrals.code.explanation')}</Text>
      <TextField
        label={t('referrals.code.label')}
        isLeftToRight
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
        trailing={
          text === '' && (
            <Button variant="link" label={t('referrals.code.paste')} onPress={paste.run} />
          )
        }
        onSubmitEditing={() => submit.run()}
        error={refusal ? t(`referrals.refusals.${refusal}`) : submit.errorMessage}
      />
      <Button label={submitLabel} onPress={submit.run} isLoading={submit.isRunning} />
    </>
  );
}
