import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { Emblem, type EmblemProps } from '@/components/ui/emblem';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';

const EMBLEM_HEIGHT_RATIO = 0.17;

interface ResultLayoutProps extends Omit<EmblemProps, 'size'> {
  title: string;
  message: string;
  actions: ReactNode;
  children: ReactNode;
}

/** The layout of every stage of the payment result. */
export function ResultLayout({ title, message, actions, children, ...emblem }: ResultLayoutProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Screen header={<ScreenHeader title={t('checkout.payment.title')} />} footer={actions}>
      <OfflineBanner />
      <View className="grow justify-center gap-3">
        <Emblem size={height * EMBLEM_HEIGHT_RATIO} {...emblem} />
        <View aria-live="polite" className="gap-2 px-2 py-2">
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}
