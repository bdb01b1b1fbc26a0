import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDeleteCompanionMutation, type CompanionResponse } from '@/lib/api';

export function DeleteCompanionRow({ companion }: { companion: CompanionResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteCompanion] = useDeleteCompanionMutation();
  const [isOpen, setIsOpen] = useState(false);
  const { id, name, canDelete, plans } = companion;
  const blockingOrderId = plans.find((plan) => !plan.isRefunded)?.orderId;

  const deletion = useAsyncAction(async () => {
    await deleteCompanion({ companionId: id }).unwrap();
    navigation.goBack();
  });

  function closeSheet(): void {
    setIsOpen(false);
    deletion.clearError();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="trash"
          tone="danger"
          title={t('companions.detail.delete')}
          hasChevron={false}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t(`companions.detail.${canDelete ? 'deleteTitle' : 'deleteBlockedTitle'}`, { name })}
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
        {!canDelete && blockingOrderId && (
          <Button
            label={t('companions.detail.openOrder')}
            onPress={() => navigation.navigate('OrderDetail', { orderId: blockingOrderId })}
          />
        )}
        <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
