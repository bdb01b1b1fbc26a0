import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCopy } from '@/hooks/use-copy';

import { useOpenSimSettings } from '../steps/use-open-sim-settings';

interface CopyAndOpenSettingsButtonProps extends Pick<ButtonProps, 'variant'> {
  activationString: string;
  onPress?: () => void;
}

/** Android's fallback for one-tap: copies the activation string and opens the page that takes it. */
export function CopyAndOpenSettingsButton({
  activationString,
  variant,
  onPress,
}: CopyAndOpenSettingsButtonProps) {
  const { t } = useTranslation();
  const { copyText } = useCopy(activationString);
  const openSimSettings = useOpenSimSettings();
  const copyAndOpen = useAsyncAction(async () => {
    onPress?.();
    await copyText();
    await openSimSettings();
  });
  return (
    <Button variant={variant} label={t('install.manual.openSettings')} onPress={copyAndOpen.run} />
  );
}
