import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { api, useReplaceEsimProfileMutation } from '@/lib/api';
import { selectNetworkType } from '@/lib/store/connection';

interface ReplacementSheetProps {
  esimId: string;
  /** The profile to replace. The sheet is closed while it is undefined. */
  iccid: string | undefined;
  onClose: () => void;
  onRequested: () => void;
}

export function ReplacementSheet({ esimId, iccid, onClose, onRequested }: ReplacementSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnCellular = useAppSelector(selectNetworkType) === 'cellular';
  const [replaceProfile] = useReplaceEsimProfileMutation();

  const requestReplacement = useAsyncAction(async (profileIccid: string) => {
    const esim = await replaceProfile({
      esimId,
      replaceProfileRequest: { iccid: profileIccid },
    }).unwrap();
    // The guide opens before the list is refetched, and must not show the obsolete code.
    dispatch(
      api.util.updateQueryData('listEsims', undefined, (list) => {
        list.items = list.items.map((other) => (other.id === esim.id ? esim : other));
      }),
    );
    onRequested();
  });

  function closeSheet(): void {
    requestReplacement.clearError();
    onClose();
  }

  return (
    <Sheet
      isOpen={iccid !== undefined}
      onClose={closeSheet}
      title={t('install.reinstall.confirm.title')}
    >
      <Text color="muted">{t('install.reinstall.confirm.message')}</Text>
      <Notice
        tone={isOnCellular ? 'warning' : 'neutral'}
        icon="wifi"
        message={t(
          isOnCellular ? 'install.reinstall.confirm.cellular' : 'install.reinstall.confirm.wifi',
        )}
      />
      {requestReplacement.errorMessage && (
        <Notice tone="danger" message={requestReplacement.errorMessage} />
      )}
      <Button
        variant={isOnCellular ? 'danger' : 'primary'}
        label={t('install.reinstall.confirm.replace')}
        onPress={() => iccid && requestReplacement.run(iccid)}
        isLoading={requestReplacement.isRunning}
      />
      <Button
        variant="secondary"
        label={t('install.reinstall.confirm.keep')}
        onPress={closeSheet}
      />
    </Sheet>
  );
}
