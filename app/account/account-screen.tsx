import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { api, useGetMeQuery } from '@/lib/api';
import { getErrorMessage } from '@/lib/api/api-error';
import { APP_VERSION } from '@/lib/app-version';

import { AboutGroup } from './about-group';
import { AccountHero } from './account-hero';
import { AppearanceRow } from './appearance-row';
import { LanguageRow } from './language-row';
import { NotificationsRow } from './notifications-row';
import { SignOutRow } from './sign-out-row';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user, error, isFetching, refetch } = useGetMeQuery();
  const companionCount = api.endpoints.listCompanions.useQueryState().data?.items.length;
  const refreshControl = useRefreshControl(refetch);
  const hasFailed = !user && error !== undefined && !isFetching;
  return (
    <View className="flex-1 bg-background">
      <AccountHero user={user} isLoading={!user && !hasFailed} />
      <ScrollView refreshControl={refreshControl}>
        <View className="gap-3 px-4 pb-6">
          {hasFailed && (
            <Notice
              tone="warning"
              message={getErrorMessage(error, t)}
              action={{ label: t('common.retry'), onPress: () => void refetch() }}
            />
          )}
          <SectionLabel>{t('account.groups.trips')}</SectionLabel>
          <ListGroup>
            <ListRow
              icon="receipt"
              title={t('account.orders')}
              onPress={() => navigation.navigate('Orders')}
            />
            <ListRow
              icon="people"
              title={t('account.companions')}
              value={companionCount ? String(companionCount) : undefined}
              onPress={() => navigation.navigate('Companions')}
            />
          </ListGroup>

          <SectionLabel>{t('account.groups.settings')}</SectionLabel>
          <ListGroup>
            <NotificationsRow />
            <LanguageRow />
            <AppearanceRow />
          </ListGroup>

          <SectionLabel>{t('account.groups.support')}</SectionLabel>
          <ListGroup>
            <ListRow
              icon="book"
              title={t('account.help')}
              onPress={() => navigation.navigate('Help')}
            />
            <ListRow
              icon="chatbubbles"
              title={t('account.contactSupport')}
              subtitle={t('account.supportHint')}
              onPress={() => navigation.navigate('ContactSupport')}
            />
          </ListGroup>

          <SectionLabel>{t('account.groups.about')}</SectionLabel>
          <AboutGroup />

          <ListGroup>
            <SignOutRow />
            <ListRow
              icon="trash"
              tone="danger"
              title={t('account.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListGroup>
          <Text variant="caption" color="muted" className="pt-1 text-center">
            {t('account.version', { version: APP_VERSION })}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
