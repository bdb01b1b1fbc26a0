import { useTranslation } from 'react-i18next';

import { useCopy } from '@/hooks/use-copy';

import { Button } from './ui/button';

interface CopyButtonProps {
  text: string;
  /** What is copied, for screen readers. */
  name: string;
}

export function CopyButton({ text, name }: CopyButtonProps) {
  const { t } = useTranslation();
  const { copyText, isCopied } = useCopy(text);
  return (
    <Button
      size="small"
      variant={isCopied ? 'success' : 'secondary'}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      label={t(isCopied ? 'common.copied' : 'common.copy')}
      accessibilityLabel={t('common.copyNamed', { name })}
      onPress={copyText}
    />
  );
}
