import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Emblem } from '@/components/ui/emblem';
import { Notice } from '@/components/ui/notice';
import { RichText } from '@/components/ui/rich-text';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/lib/navigation';

import { ScreenshotField } from './screenshot-field';
import { SubjectDetails } from './subject-details';
import { useSupportForm } from './use-support-form';
import { MAX_MESSAGE_LENGTH } from './validation';

export function MessageScreen({ navigation, route }: ScreenProps<'SupportMessage'>) {
  const { t } = useTranslation();
  const { draft, updateDraft, screenshot, errors, submission, reference } = useSupportForm(
    route.params ?? {},
  );
  const header = <ScreenHeader title={t('help.form.title')} />;

  // With the keyboard open, the footer's error would leave no room for the fields.
  const fieldProps = { onFocus: submission.clearError, readOnly: submission.isRunning };

  function submitForm(): void {
    // The keyboard would cover an error.
    Keyboard.dismiss();
    void submission.run();
  }

  if (reference) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('help.form.sent.done')} onPress={() => navigation.goBack()} />}
      >
        <SentConfirmation address={draft.replyAddress} reference={reference} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {submission.errorMessage && (
            <Notice
              tone="danger"
              title={t('help.form.notSent')}
              message={submission.errorMessage}
            />
          )}
          <Button
            icon="send"
            label={t('help.form.send')}
            onPress={submitForm}
            isLoading={submission.isRunning}
          />
        </>
      }
    >
      <TextField
        label={t('help.form.replyAddress')}
        placeholder={t('help.form.replyAddressPlaceholder')}
        value={draft.replyAddress}
        onChangeText={(replyAddress) => updateDraft({ replyAddress })}
        error={errors?.replyAddress && t(`help.form.errors.${errors.replyAddress}`)}
        {...fieldProps}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        isLeftToRight
      />
      <TextField
        label={t('help.form.message')}
        placeholder={t('help.form.messagePlaceholder')}
        value={draft.message}
        onChangeText={(message) => updateDraft({ message })}
        error={
          errors?.message && t(`help.form.errors.${errors.message}`, { limit: MAX_MESSAGE_LENGTH })
        }
        {...fieldProps}
        multiline
      />
      <ScreenshotField screenshot={screenshot} disabled={submission.isRunning} />
      <Text variant="caption" color="muted" className="px-1">
        {t('help.form.privacy')}
      </Text>
      <SubjectDetails subject={draft.subject} />
    </Screen>
  );
}

function SentConfirmation({ address, reference }: { address: string; reference: string }) {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center gap-2.5 px-4 py-6">
      <Emblem icon="checkmark-circle" tone="success" />
      <Text role="heading" aria-live="polite" variant="heading" className="mt-3 text-center">
        {t('help.form.sent.title')}
      </Text>
      <RichText color="muted" className="text-center">
        {t('help.form.sent.message', { address, reference })}
      </RichText>
    </View>
  );
}
