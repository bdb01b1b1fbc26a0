import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero } from '@/components/ui/hero';
import { Icon } from '@/components/ui/icon';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { UserProfile } from '@/lib/api';
import { formatPhoneNumber } from '@/lib/phone-number';

interface AccountHeroProps {
  user: UserProfile | undefined;
  isLoading: boolean;
}

export function AccountHero({ user, isLoading }: AccountHeroProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Hero>
      <View className="flex-row items-center gap-3.5 pt-1">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-gold">
          <Icon name="person" size={26} color="deepNavy" />
        </View>
        <View className="flex-1">
          {isLoading ? (
            <Skeleton>
              <SkeletonBlock className="h-5 w-44 bg-white/20" />
              <SkeletonBlock className="h-3.5 w-24 bg-white/20" />
            </Skeleton>
          ) : (
            <Text
              role="heading"
              variant="heading"
              color="white"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
            >
              {user ? formatPhoneNumber(user.phone) : t('account.title')}
            </Text>
          )}
          {user && (
            <Text color="mist" maxFontSizeMultiplier={1.4}>
              {user.creditCents > 0
                ? t('account.credit', { amount: formatMoney(user.creditCents) })
                : t('account.noCredit')}
            </Text>
          )}
        </View>
      </View>
    </Hero>
  );
}
