import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSignOut } from '@/hooks/use-sign-out';
import { useAppDispatch } from '@/hooks/use-store';
import { endSession } from '@/lib/store/session';

export function SignOutRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="log-out"
        tone="danger"
        title={t('account.signOut.action')}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('account.signOut.title')}>
        <SignOutConfirmation onCancel={closeSheet} />
      </Sheet>
    </>
  );
}

/**
 * Only the server can remove the push token. When it does not confirm, the user decides between
 * staying signed in and erasing the phone's data while pushes may continue.
 */
function SignOutConfirmation({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOut = useAsyncAction(useSignOut());
  const isUnconfirmed = signOut.error !== undefined;
  return (
    <>
      {!isUnconfirmed && <Text color="muted">{t('account.signOut.message')}</Text>}
      <Notice tone="warning" icon="airplane" message={t('account.signOut.smsWarning')} />
      {isUnconfirmed && (
        <Notice
          tone="danger"
          title={t('account.signOut.unconfirmed.title')}
          message={t('account.signOut.unconfirmed.message')}
          action={{ label: t('account.signOut.force'), onPress: () => dispatch(endSession()) }}
        />
      )}
      <Button
        variant="danger"
        label={t(isUnconfirmed ? 'common.retry' : 'account.signOut.action')}
        onPress={signOut.run}
        isLoading={signOut.isRunning}
      />
      <Button variant="secondary" label={t('account.signOut.stay')} onPress={onCancel} />
    </>
  );
}
