import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { Emblem, type EmblemProps } from '@/components/ui/emblem';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';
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

  // The stage changes without a touch, and `aria-live` works only on Android.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen header={<ScreenHeader title={t('checkout.payment.title')} />} footer={actions}>
      <OfflineBanner />
      <View className="grow justify-center gap-3">
        <Emblem size={height * EMBLEM_HEIGHT_RATIO} {...emblem} />
        <View className="gap-2 px-2 py-2">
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

export function ResultSkeleton() {
  return (
    <View className="grow justify-center gap-3 pb-24">
      <SkeletonBlock className="h-32 w-32 self-center rounded-full" />
      <SkeletonBlock className="mt-3 h-7 w-3/4 self-center" />
      <SkeletonBlock className="mb-3 h-4 w-5/6 self-center" />
      <ListSkeleton rowCount={1} />
    </View>
  );
}
