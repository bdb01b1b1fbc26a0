import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { useDevice } from '@/hooks/use-device';
import { useIsOnline } from '@/hooks/use-is-online';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { isReferralLink, parseReferralCode } from '@/lib/referral-code';
import { savePendingReferralCode, selectPendingReferralCode } from '@/lib/store/invitation';
import { selectIsSignedIn } from '@/lib/store/session';
import { defineStoredValue } from '@/lib/store/stored-values';

// The phone reports the launch link again after a reload, and when Android restores the task.
const previousLaunchLink = defineStoredValue({
  key: 'previousLaunchReferralLink',
  scope: 'device',
  schema: v.nullable(v.string()),
  defaultValue: null,
});

// Google Play reports the same install referrer at every start.
const installReferrerHandling = defineStoredValue({
  key: 'isInstallReferrerHandled',
  scope: 'device',
  schema: v.boolean(),
  defaultValue: false,
});

/** Saves the code of each referral link, and of the install referrer, once. */
export function useReferralCodeCapture(): void {
  const { t } = useTranslation();
  const { links } = useDevice();
  const store = useAppStore();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useIsOnline();
  const [previousLink, setPreviousLink] = useStoredValue(previousLaunchLink);
  const [isReferrerHandled, setIsReferrerHandled] = useStoredValue(installReferrerHandling);

  const handleLink = useEffectEvent((url: string) => {
    if (!isReferralLink(url)) {
      return;
    }
    const code = parseReferralCode(url);
    if (!code) {
      showErrorToast(t('referrals.code.brokenLink'));
      return;
    }
    savePendingReferralCode(store, code);
    // A link is more recent than the install.
    setIsReferrerHandled(true);
    if (isSignedIn && !isOnline) {
      showSuccessToast(t('referrals.code.savedOffline'));
    }
  });

  const handleLaunchLink = useEffectEvent((url: string | null) => {
    const link = url && isReferralLink(url) ? url : null;
    if (link && link !== previousLink) {
      handleLink(link);
    }
    setPreviousLink(link);
  });

  const handleInstallReferrer = useEffectEvent((referrer: string | null) => {
    if (referrer && !isReferrerHandled && !selectPendingReferralCode(store.getState())) {
      handleLink(referrer);
    }
    setIsReferrerHandled(true);
  });

  useEffect(() => {
    void links.getInitialUrl().then((url) => handleLaunchLink(url));
    return links.subscribe((url) => handleLink(url));
  }, [links]);

  useEffect(() => {
    if (!isReferrerHandled) {
      links.getInstallReferrer().then(
        (referrer) => handleInstallReferrer(referrer),
        // Google Play is missing or busy. The next start asks again.
        (error: unknown) => console.warn('Reading the install referrer failed.', error),
      );
    }
  }, [isReferrerHandled, links]);
}
