import { useAppSelector } from '@/hooks/use-store';
import type { ServerConnection } from '@/lib/api/server-connection';
import { selectSession } from '@/lib/store/session';

import { useLocaleSync } from './account/use-locale-sync';
import { usePaymentResume } from './checkout/use-payment-resume';
import { useClaimLinks } from './companions/use-claim-links';
import { useInstallationSync } from './install/use-installation-sync';
import { usePushNotifications } from './notifications/use-push-notifications';
import { InvitationResultSheet } from './referrals/invitation-result-sheet';
import { useReferralLinks } from './referrals/use-referral-links';
import { useConnectionMonitor } from './use-connection-monitor';
import { useLiveUpdates } from './use-live-updates';
import { useOfflineData } from './use-offline-data';

/** Runs the work that belongs to no screen. It mounts once navigation is ready. */
export function BackgroundTasks({ server }: { server: ServerConnection }) {
  const session = useAppSelector(selectSession);
  useConnectionMonitor();
  useReferralLinks();
  useClaimLinks();
  return session && <SignedInTasks server={server} token={session.token} />;
}

function SignedInTasks({ server, token }: { server: ServerConnection; token: string }) {
  useOfflineData();
  useLiveUpdates(server, token);
  useLocaleSync();
  usePaymentResume();
  useInstallationSync();
  usePushNotifications();
  return <InvitationResultSheet />;
}
