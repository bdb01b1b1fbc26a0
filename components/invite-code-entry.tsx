import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReferralCodeSubmission } from '@/hooks/use-referral-code-submission';
import { useAppSelector } from '@/hooks/use-store';
import { api } from '@/lib/api';
import { selectPendingReferralCode } from '@/lib/store/invitation';

import { InviteCodeForm } from './invite-code-form';
import { Button } from './ui/button';
import { Notice } from './ui/notice';
import { Sheet } from './ui/sheet';

/** Takes a friend's code before the first order. Renders nothing when no code can be applied. */
export function InviteCodeEntry() {
  const { t } = useTranslation();
  const { data: user } = api.endpoints.getMe.useQueryState();
  const pendingCode = useAppSelector(selectPendingReferralCode);
  const submitCode = useReferralCodeSubmission();
  const [isOpen, setIsOpen] = useState(false);
  const [isApplied, setIsApplied] = useState(false);

  async function applyCode(code: string) {
    const result = await submitCode(code);
    if (result !== 'applied') {
      return result;
    }
    setIsApplied(true);
  }

  if (isApplied) {
    return <Notice tone="success" message={t('referrals.code.applied')} />;
  }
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
          action={{ label: t('referrals.code.applyNow'), onPress: () => setIsOpen(true) }}
        />
      ) : (
        <Button variant="link" label={t('referrals.code.open')} onPress={() => setIsOpen(true)} />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('referrals.code.title')}>
        <InviteCodeForm
          initialCode={pendingCode}
          submitLabel={t('referrals.code.apply')}
          onSubmit={applyCode}
        />
      </Sheet>
    </>
  );
}
