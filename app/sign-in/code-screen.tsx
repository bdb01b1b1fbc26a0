import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RichText } from '@/components/ui/rich-text';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useNow } from '@/hooks/use-now';
import { isConnectionError } from '@/lib/api/api-error';
import type { ScreenProps } from '@/lib/navigation';
import { formatPhoneNumber } from '@/lib/phone-number';

import { CODE_LENGTH, CodeField } from './code-field';
import { useCodeRequest } from './use-code-request';
import { useSignIn } from './use-sign-in';

export function CodeScreen({ route, navigation }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { phone, resendAt } = route.params;
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);
  const resendWaitSeconds = Math.ceil((resendAt - useNow(1000)) / 1000);
  const signIn = useSignIn();
  const requestCode = useCodeRequest();

  const submit = useAsyncAction(async (enteredCode: string) => {
    setWasResent(false);
    try {
      await signIn(phone, enteredCode);
    } catch (error) {
      // A code that never reached the server may be right, so it stays for another try.
      if (!isConnectionError(error)) {
        setCode('');
      }
      throw error;
    }
  });

  const resend = useAsyncAction(async () => {
    submit.clearError();
    navigation.setParams(await requestCode(phone));
    setCode('');
    setWasResent(true);
  });

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    submit.clearError();
    resend.clearError();
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      void submit.run(nextCode);
    }
  }

  const errorMessage = submit.errorMessage ?? resend.errorMessage;
  return (
    <Screen
      header={<ScreenHeader title={t('signIn.code.header')} />}
      footer={
        <Button
          label={t(isConnectionError(submit.error) ? 'common.retry' : 'signIn.code.submit')}
          onPress={() => submit.run(code)}
          disabled={code.length < CODE_LENGTH}
          isLoading={submit.isRunning}
        />
      }
    >
      <View className="gap-1.5 py-3">
        <Text role="heading" variant="title">
          {t('signIn.code.title')}
        </Text>
        <RichText color="muted">
          {t('signIn.code.sentTo', { phone: formatPhoneNumber(phone) })}
        </RichText>
      </View>
      <CodeField
        label={t('signIn.code.label')}
        value={code}
        onChange={changeCode}
        hasError={submit.error !== undefined}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {wasResent && <Notice tone="success" message={t('signIn.code.resent')} />}
      <View>
        {resendWaitSeconds > 0 ? (
          <Text variant="caption" color="muted" className="py-[13px] text-center">
            {t('signIn.code.resendIn', { seconds: resendWaitSeconds })}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('signIn.code.resend')}
            onPress={resend.run}
            isLoading={resend.isRunning}
          />
        )}
        <Button variant="link" label={t('signIn.code.changeNumber')} onPress={navigation.goBack} />
      </View>
    </Screen>
  );
}
