import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PendingClaimNotice } from '@/components/pending-claim-notice';
import { PhoneField } from '@/components/phone-field';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { ScreenProps } from '@/lib/navigation';
import { createEmptyPhoneInput, toInternationalNumber } from '@/lib/phone-number';

import { SignInHero } from './sign-in-hero';
import { SignInInvitation } from './sign-in-invitation';
import { useCodeRequest } from './use-code-request';

// Keeps an error message and the button between the field and the keyboard.
const KEYBOARD_GAP = 160;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [locale] = useLocales();
  const [phoneInput, setPhoneInput] = useState(() => createEmptyPhoneInput(locale.regionCode));
  const [isPhoneMissing, setIsPhoneMissing] = useState(false);
  const requestCode = useCodeRequest();

  const sendCode = useAsyncAction(async () => {
    if (phoneInput.number === '') {
      setIsPhoneMissing(true);
      return;
    }
    navigation.navigate('SignInCode', await requestCode(toInternationalNumber(phoneInput)));
  });

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
    >
      <SignInHero />
      <View className="gap-3 px-5 pt-1">
        <PendingClaimNotice />
        <PhoneField
          label={t('signIn.phoneLabel')}
          autoComplete="tel"
          value={phoneInput}
          onChange={(value) => {
            setPhoneInput(value);
            setIsPhoneMissing(false);
            sendCode.clearError();
          }}
          onSubmitEditing={() => sendCode.run()}
          error={isPhoneMissing ? t('signIn.phoneMissing') : sendCode.errorMessage}
        />
        <Button
          label={t('signIn.sendCode')}
          onPress={sendCode.run}
          isLoading={sendCode.isRunning}
        />
        <Text variant="caption" color="muted" className="text-center">
          {t('signIn.explanation')}
        </Text>
        <SignInInvitation />
      </View>
    </KeyboardAwareScrollView>
  );
}
