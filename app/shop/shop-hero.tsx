import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { NotificationBell } from '@/components/notification-bell';
import { Hero } from '@/components/ui/hero';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/wordmark';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

interface ShopHeroProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
}

export function ShopHero({ searchText, onChangeSearchText }: ShopHeroProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // Only the field stays during a search, so that the results fit above the keyboard.
  const isCollapsed = isKeyboardVisible || searchText !== '';
  const isShortScreen = useIsShortScreen();
  const title = (
    <Text role="heading" variant="title" color="white" className="shrink">
      {t('shop.title')}
    </Text>
  );
  return (
    <Hero>
      {!isCollapsed && (
        <View className="gap-1.5">
          <View className="min-h-11 flex-row items-center justify-between gap-3">
            {isShortScreen ? title : <Wordmark />}
            <NotificationBell variant="translucent" />
          </View>
          {!isShortScreen && title}
        </View>
      )}
      <SearchField
        label={t('shop.search.label')}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
    </Hero>
  );
}
