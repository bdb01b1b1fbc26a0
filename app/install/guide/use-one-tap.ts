import { useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';

import { buildInstallLink } from './activation-code';

export type OneTap = ReturnType<typeof useOneTap>;

/** Opens the system's installer. The link reports no result, so the user reports a failure. */
export function useOneTap(activationString: string) {
  const { esimInstaller, links } = useDevice();
  const [attempt, setAttempt] = useState<'none' | 'opened' | 'failed'>('none');

  const openInstaller = useAsyncAction(async () => {
    try {
      await links.openUrl(buildInstallLink(esimInstaller.phone.platform, activationString));
      setAttempt('opened');
    } catch {
      // No app handles the link.
      setAttempt('failed');
    }
  });

  return { attempt, openInstaller, reportFailure: () => setAttempt('failed') };
}
