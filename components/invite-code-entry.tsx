import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/use-store';
import { api } from '@/lib/api';
import { selectPendingReferralCode } from '@/lib/store/invitation';

import { InviteCodeApplication } from './invite-code-application';
import { Button } from './ui/button';
import { Notice } from './ui/notice';
import { Sheet } from './ui/sheet';

/** Takes a friend's code before the first order. Renders nothing when no code can be applied. */
export function InviteCodeEntry() {
  const { t } = useTranslation();
  const { data: user } = api.endpoints.getMe.useQueryState();
  const pendingCode = useAppSelector(selectPendingReferralCode);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  const closeSheet = () => setIsOpen(false);

  if (!user?.canApplyReferralCode) {
    return null;
  }
  return (
    <>
      {pendingCode ? (
        <Notice
          tone="warning"
          icon="gift"
          message={t('referrals.code.notAppliedYet', { code: pendingCode })}
          action={{ label: t('referrals.code.applyNow'), onPress: openSheet }}
        />
      ) : (
        <Button variant="link" label={t('referrals.code.open')} onPress={openSheet} />
      )}
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('referrals.code.title')}>
        <InviteCodeApplication initialCode={pendingCode} onApplied={closeSheet} />
      </Sheet>
    </>
  );
}
