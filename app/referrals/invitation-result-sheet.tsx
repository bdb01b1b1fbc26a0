import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeForm, type ReferralRefusal } from '@/components/invite-code-form';
import { Button } from '@/components/ui/button';
import { Emblem } from '@/components/ui/emblem';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useReferralCodeSubmission } from '@/hooks/use-referral-code-submission';
import { useReferralOffer } from '@/hooks/use-referral-offer';
import { useAppDispatch } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { api } from '@/lib/api';
import { invitationOutcome, showReferralResult } from '@/lib/store/invitation';

/** Shows the server's answer to an invitation, on any screen, until the user dismisses it. */
export function InvitationResultSheet() {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useStoredValue(invitationOutcome);
  if (!outcome) {
    return null;
  }
  const { result, isDismissed } = outcome;
  const dismissOutcome = () => setOutcome({ result, isDismissed: true });
  return (
    <Sheet
      isOpen={!isDismissed}
      onClose={dismissOutcome}
      title={t(result === 'applied' ? 'referrals.result.applied' : 'referrals.result.refused')}
    >
      {result === 'applied' ? (
        <AppliedInvitation onClose={dismissOutcome} />
      ) : (
        <RefusedInvitation refusal={result} onClose={dismissOutcome} />
      )}
    </Sheet>
  );
}

function AppliedInvitation({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const offer = useReferralOffer();
  return (
    <>
      <Emblem icon="gift" tone="accent" size={120} />
      <Text color="muted" className="pb-1 text-center">
        {offer ? t('referrals.result.offer', offer) : t('referrals.code.applied')}
      </Text>
      <Button label={t('referrals.result.continue')} onPress={onClose} />
    </>
  );
}

interface RefusedInvitationProps {
  refusal: ReferralRefusal;
  onClose: () => void;
}

function RefusedInvitation({ refusal, onClose }: RefusedInvitationProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: user } = api.endpoints.getMe.useQueryState();
  const submitCode = useReferralCodeSubmission();
  const [isEditing, setIsEditing] = useState(false);

  async function applyCode(code: string) {
    const result = await submitCode(code);
    if (result !== 'applied') {
      return result;
    }
    dispatch(showReferralResult(result));
  }

  if (isEditing) {
    return <InviteCodeForm submitLabel={t('referrals.code.apply')} onSubmit={applyCode} />;
  }
  return (
    <>
      <Emblem icon="gift-outline" size={120} />
      <Text color="muted" className="pb-1 text-center">
        {t(`referrals.refusals.${refusal}`)}
      </Text>
      <Button label={t('referrals.result.continue')} onPress={onClose} />
      {user?.canApplyReferralCode && (
        <Button
          variant="secondary"
          label={t('referrals.result.enterAnother')}
          onPress={() => setIsEditing(true)}
        />
      )}
    </>
  );
}
