import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';

import { QrCode } from '@/components/qr-code';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';

import { CardHeading } from '../card-heading';
import { useFullBrightness } from './use-full-brightness';

const FILE_NAME = 'landfall-esim.png';

interface QrPanelProps {
  activationString: string;
  companionName: string | undefined;
}

export function QrPanel({ activationString, companionName }: QrPanelProps) {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const svgRef = useRef<Svg>(null);
  useFullBrightness();

  const shareImage = useAsyncAction(async () => {
    const base64Data = await new Promise<string>((resolve) => svgRef.current?.toDataURL(resolve));
    await shareSheet.sharePng(FILE_NAME, base64Data);
  });

  return (
    <Card className="gap-3">
      <QrCode
        value={activationString}
        label={t('install.qr.imageLabel')}
        getRef={(svg: Svg | null) => {
          svgRef.current = svg;
        }}
      />
      <CardHeading
        title={
          companionName === undefined
            ? t('install.qr.title')
            : t('install.qr.companionTitle', { name: companionName })
        }
        message={t('install.qr.message')}
      />
      <Button
        variant="secondary"
        size="small"
        icon="share-outline"
        label={t('install.qr.share')}
        onPress={shareImage.run}
        isLoading={shareImage.isRunning}
      />
      {shareImage.errorMessage && <Notice tone="danger" message={shareImage.errorMessage} />}
    </Card>
  );
}
