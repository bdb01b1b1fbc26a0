import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useGetDeletionPreviewQuery, type DeletionPreview } from '@/lib/api';
import { getErrorMessage } from '@/lib/api/api-error';

import { DeletionLosses } from './deletion-losses';
import { DeletionSheet } from './deletion-sheet';

const CONSEQUENCES = [
  { name: 'esim', icon: 'cellular' },
  { name: 'personalData', icon: 'person-remove' },
  { name: 'records', icon: 'archive' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useGetDeletionPreviewQuery();
  const [isConfirming, setIsConfirming] = useState(false);
  const preview = query.currentData;
  return (
    <Screen
      header={<ScreenHeader title={t('account.deletion.title')} />}
      onRefresh={query.refetch}
      footer={
        preview && (
          <Button
            variant="danger"
            label={t('account.deletion.start')}
            onPress={() => setIsConfirming(true)}
            // An outdated preview could leave out a plan that the deletion would end.
            isLoading={query.isFetching}
            disabled={!isOnline || query.isError || preview.hasOpenOrders}
          />
        )
      }
    >
      <View className="gap-1 px-1">
        <Text role="heading" variant="heading">
          {t('account.deletion.heading')}
        </Text>
        <Text color="muted">{t('account.deletion.message')}</Text>
      </View>
      {preview && !isOnline && (
        <Notice icon="cloud-offline" message={t('account.deletion.offline')} />
      )}
      {preview && isOnline && query.isError && (
        <Notice
          tone="danger"
          message={getErrorMessage(query.error, t)}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(data) => (
          <>
            <DeletionOverview preview={data} />
            <DeletionSheet
              preview={data}
              isOpen={isConfirming}
              onClose={() => setIsConfirming(false)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function DeletionOverview({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {preview.hasOpenOrders && (
        <Notice
          tone="warning"
          icon="time"
          title={t('account.deletion.blocked.title')}
          message={t('account.deletion.blocked.message')}
          action={{
            label: t('account.deletion.blocked.action'),
            onPress: () => navigation.navigate('Orders'),
          }}
        />
      )}
      <DeletionLosses preview={preview} />
      <ListGroup>
        <ListRow
          icon="receipt"
          title={t('account.deletion.orders')}
          subtitle={t('account.deletion.ordersHint')}
          onPress={() => navigation.navigate('Orders')}
        />
      </ListGroup>
      <SectionLabel>{t('account.deletion.consequences')}</SectionLabel>
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.deletion.${name}.title`)}
            subtitle={t(`account.deletion.${name}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
