import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DotMap } from '@/components/dot-map';
import { Hero } from '@/components/ui/hero';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/wordmark';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

const HIGHLIGHTED_COUNTRIES = ['AU', 'DE', 'ES', 'FR', 'JP', 'MX', 'TH', 'TR'];
const MAP_ASPECT_RATIO = 2.05;

export function SignInHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const hasRoomForMap = !useIsShortScreen();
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
        <Text color="mist" maxFontSizeMultiplier={1.4}>
          {t('signIn.tagline')}
        </Text>
      </View>
    </Hero>
  );
}
