import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDeleteCompanionMutation, type CompanionResponse } from '@/lib/api';

interface DeleteCompanionSheetProps {
  companion: CompanionResponse;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteCompanionSheet({
  companion,
  isOpen,
  onClose,
  onDeleted,
}: DeleteCompanionSheetProps) {
  const { t } = useTranslation();
  const [deleteCompanion] = useDeleteCompanionMutation();
  const { id, name, canDelete } = companion;
  const deletion = useAsyncAction(async () => {
    await deleteCompanion({ companionId: id }).unwrap();
    onDeleted();
  });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(
        canDelete ? 'companions.detail.deleteTitle' : 'companions.detail.deleteBlockedTitle',
        { name },
      )}
    >
      <Text color="muted">
        {t(canDelete ? 'companions.detail.deleteMessage' : 'companions.detail.deleteBlocked')}
      </Text>
      {deletion.errorMessage && <Notice tone="danger" message={deletion.errorMessage} />}
      {canDelete && (
        <Button
          variant="danger"
          label={t('companions.detail.confirmDelete')}
          onPress={deletion.run}
          isLoading={deletion.isRunning}
        />
      )}
      <Button
        variant="secondary"
        label={t(canDelete ? 'common.cancel' : 'common.back')}
        onPress={onClose}
      />
    </Sheet>
  );
}
