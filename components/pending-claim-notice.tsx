import { useTranslation } from 'react-i18next';

import { useStoredValue } from '@/hooks/use-stored-value';
import { pendingClaimToken } from '@/lib/claim-link';

import { Notice } from './ui/notice';

/** Tells someone who opened a claim link why to sign in. Otherwise it renders nothing. */
export function PendingClaimNotice() {
  const { t } = useTranslation();
  const [token] = useStoredValue(pendingClaimToken);
  return token === null ? null : (
    <Notice tone="accent" icon="gift" message={t('companions.claim.signInNotice')} />
  );
}
