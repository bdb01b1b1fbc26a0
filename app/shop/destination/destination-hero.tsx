import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { Hero } from '@/components/ui/hero';
import { BackButton } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import type { Destination } from '@/lib/api';

const MAX_NAME_LENGTH_FOR_TITLE = 11;

/** `destination` is undefined while the catalog loads, and when it has no such destination. */
export function DestinationHero({ destination }: { destination: Destination | undefined }) {
  const { t } = useTranslation();
  const { getDestinationName } = useFormatters();
  const isTall = !useIsShortScreen();
  const name = destination ? getDestinationName(destination) : t('shop.destination.fallbackTitle');
  return (
    <Hero map={destination ?? 'world'}>
      <View className={isTall ? 'items-start gap-6' : 'flex-row items-center gap-3'}>
        <BackButton variant="translucent" />
        {destination && <DestinationIcon destination={destination} size={40} />}
      </View>
      {/* The map's gold dots take the other side. */}
      <View className="-mt-2 w-[52%]">
        <Text
          role="heading"
          variant={isTall && name.length <= MAX_NAME_LENGTH_FOR_TITLE ? 'title' : 'heading'}
          weight="extrabold"
          color="white"
          numberOfLines={name.includes(' ') ? 3 : 1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
        {destination && (
          <Text variant={isTall ? 'body' : 'caption'} color="mist" maxFontSizeMultiplier={1.3}>
            {t('shop.destination.startsOnArrival')}
          </Text>
        )}
      </View>
    </Hero>
  );
}
