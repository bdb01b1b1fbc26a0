import { useTranslation } from 'react-i18next';

import { useReferralCodeSubmission } from '@/hooks/use-referral-code-submission';
import { useAppDispatch } from '@/hooks/use-store';
import { showReferralResult } from '@/lib/store/invitation';

import { InviteCodeForm } from './invite-code-form';

interface InviteCodeApplicationProps {
  initialCode?: string;
  onApplied?: () => void;
}

/** The code form for a signed-in user. A refusal shows at the field, and success in its own sheet. */
export function InviteCodeApplication({ initialCode, onApplied }: InviteCodeApplicationProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const submitCode = useReferralCodeSubmission();

  async function applyCode(code: string) {
    const result = await submitCode(code);
    if (result !== 'applied') {
      return result;
    }
    onApplied?.();
    dispatch(showReferralResult(result));
  }

  return (
    <InviteCodeForm
      initialCode={initialCode}
      submitLabel={t('referrals.code.apply')}
      onSubmit={applyCode}
    />
  );
}
