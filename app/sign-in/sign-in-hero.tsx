import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DotMap } from '@/components/dot-map';
import { Hero } from '@/components/ui/hero';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/wordmark';

const HIGHLIGHTED_COUNTRIES = ['AU', 'DE', 'ES', 'FR', 'JP', 'MX', 'TH', 'TR'];
const MAP_ASPECT_RATIO = 2.05;
// On a shorter screen the map would push the form out of sight.
const MIN_SCREEN_HEIGHT_FOR_MAP = 700;

export function SignInHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const hasRoomForMap = height >= MIN_SCREEN_HEIGHT_FOR_MAP;
  return (
    <Hero map={hasRoomForMap ? 'none' : 'world'}>
      <View className="flex-row items-center justify-between">
        <Wordmark size={30} />
        <IconButton
          icon="help"
          variant="translucent"
          label={t('signIn.help')}
          onPress={() => navigation.navigate('Help')}
        />
      </View>
      {hasRoomForMap && (
        <View className="-mx-5 -my-2">
          <DotMap
            frame="world"
            isoCodes={HIGHLIGHTED_COUNTRIES}
            width={width}
            height={width / MAP_ASPECT_RATIO}
          />
        </View>
      )}
      <View className="gap-1.5">
        <Text role="heading" variant="title" color="white" className="max-w-[300px]">
          {t('signIn.headline')}
        </Text>
        <Text color="mist">{t('signIn.tagline')}</Text>
      </View>
    </Hero>
  );
}
