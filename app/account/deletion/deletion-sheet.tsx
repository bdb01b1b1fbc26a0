import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppDispatch } from '@/hooks/use-store';
import { api, useDeleteMeMutation, type DeletionPreview } from '@/lib/api';
import { formatPhoneNumber } from '@/lib/phone-number';
import { endSession } from '@/lib/store/session';

interface DeletionSheetProps {
  preview: DeletionPreview;
  isOpen: boolean;
  onClose: () => void;
}

export function DeletionSheet({ preview, isOpen, onClose }: DeletionSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('account.deletion.confirmation.title')}>
      <DeletionConfirmation preview={preview} onClose={onClose} />
    </Sheet>
  );
}

function DeletionConfirmation({ preview, onClose }: Omit<DeletionSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const dispatch = useAppDispatch();
  const { data: user } = api.endpoints.getMe.useQueryState();
  const [deleteMe] = useDeleteMeMutation();
  const deletion = useAsyncAction(async () => {
    await deleteMe().unwrap();
    dispatch(endSession());
    showSuccessToast(t('account.deletion.done'));
  });
  const { plans, creditCents } = preview;
  return (
    <>
      {user && (
        <Text color="muted">
          {t('account.deletion.confirmation.message', { phone: formatPhoneNumber(user.phone) })}
        </Text>
      )}
      {plans.length > 0 && (
        <Notice
          tone="warning"
          icon="cellular"
          message={t('account.deletion.confirmation.plans', { count: plans.length })}
        />
      )}
      {creditCents > 0 && (
        <Notice
          tone="warning"
          icon="wallet"
          message={t('account.deletion.confirmation.credit', { amount: formatMoney(creditCents) })}
        />
      )}
      {deletion.errorMessage && <Notice tone="danger" message={deletion.errorMessage} />}
      <Button
        variant="danger"
        icon="trash"
        label={t('account.deletion.confirmation.confirm')}
        onPress={deletion.run}
        isLoading={deletion.isRunning}
      />
      <Button
        variant="secondary"
        label={t('account.deletion.confirmation.keep')}
        onPress={onClose}
      />
    </>
  );
}
