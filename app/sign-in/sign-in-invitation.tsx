import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeForm } from '@/components/invite-code-form';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import {
  removePendingReferralCode,
  savePendingReferralCode,
  selectPendingReferralCode,
} from '@/lib/store/invitation';

/** Shows the referral code that will be sent with the sign-in, or takes one. */
export function SignInInvitation() {
  const { t } = useTranslation();
  const store = useAppStore();
  const pendingCode = useAppSelector(selectPendingReferralCode);
  const [isOpen, setIsOpen] = useState(false);

  async function saveCode(code: string): Promise<void> {
    savePendingReferralCode(store, code);
    setIsOpen(false);
  }

  function removeCode(code: string): void {
    removePendingReferralCode(store, code);
    setIsOpen(false);
  }

  return (
    <>
      {pendingCode ? (
        <ListGroup>
          <ListRow
            icon="gift"
            tone="accent"
            title={t('referrals.code.saved', { code: pendingCode })}
            subtitle={t('referrals.code.savedForSignIn')}
            onPress={() => setIsOpen(true)}
          />
        </ListGroup>
      ) : (
        <Button variant="link" label={t('referrals.code.open')} onPress={() => setIsOpen(true)} />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('referrals.code.title')}>
        <InviteCodeForm
          initialCode={pendingCode}
          submitLabel={t('referrals.code.save')}
          onSubmit={saveCode}
        />
        {pendingCode && (
          <Button
            variant="secondary"
            label={t('referrals.code.remove')}
            onPress={() => removeCode(pendingCode)}
          />
        )}
      </Sheet>
    </>
  );
}
