import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCopy } from '@/hooks/use-copy';
import { useDevice } from '@/hooks/use-device';

interface SimSettingsButtonProps extends Pick<ButtonProps, 'variant'> {
  activationString: string;
  onPress?: () => void;
}

/** Android's fallback for one-tap: copies the activation string and opens the page that takes it. */
export function SimSettingsButton({ activationString, variant, onPress }: SimSettingsButtonProps) {
  const { t } = useTranslation();
  const { esimInstaller } = useDevice();
  const { copyText } = useCopy(activationString);
  const open = useAsyncAction(async () => {
    onPress?.();
    await copyText();
    // A toast, because `onPress` may have unmounted this button.
    await esimInstaller
      .openSimSettings()
      .catch(() => showErrorToast(t('install.manual.settingsFailed')));
  });

  return (
    <Button
      variant={variant}
      icon="settings-outline"
      label={t('install.manual.openSettings')}
      onPress={open.run}
    />
  );
}
