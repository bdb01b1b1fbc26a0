import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';

import { useOpenSimSettings } from './use-open-sim-settings';

/** Renders nothing on iOS, which has no public link to its SIM settings. */
export function SimSettingsButton() {
  const { t } = useTranslation();
  const { phone } = useDevice().esimInstaller;
  const openSimSettings = useAsyncAction(useOpenSimSettings());
  if (phone.platform === 'ios') {
    return null;
  }
  return (
    <Button
      variant="secondary"
      size="small"
      icon="settings-outline"
      label={t('install.simSettings.open')}
      onPress={openSimSettings.run}
    />
  );
}
