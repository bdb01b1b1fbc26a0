import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/ui/toast';
import { useDevice } from '@/hooks/use-device';

/** Returns the function that opens Android's SIM settings, and shows a toast if that fails. */
export function useOpenSimSettings(): () => Promise<void> {
  const { t } = useTranslation();
  const { esimInstaller } = useDevice();
  return () =>
    esimInstaller.openSimSettings().catch(() => showErrorToast(t('install.simSettings.failed')));
}
