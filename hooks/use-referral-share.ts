import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './use-async-action';
import { useDevice } from './use-device';
import { useReferralOffer } from './use-referral-offer';

/** Opens the phone's share sheet with the user's referral link. */
export function useReferralShare() {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const offer = useReferralOffer();
  return useAsyncAction((link: string) =>
    shareSheet.shareText(offer ? t('referrals.share.message', { ...offer, link }) : link),
  );
}
