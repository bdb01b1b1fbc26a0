import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useListCompanionsQuery, type CompanionResponse } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { AssignedPlanList } from './assigned-plan-list';
import { ClaimLinkCard } from './claim-link-card';
import { CompanionProfileCard } from './companion-profile-card';
import { DeleteCompanionRow } from './delete-companion-row';

export function CompanionDetailScreen({ route, navigation }: ScreenProps<'CompanionDetail'>) {
  const { t } = useTranslation();
  const query = useListCompanionsQuery();
  const companion = query.data?.items.find(({ id }) => id === route.params.companionId);
  return (
    <Screen
      header={<ScreenHeader title={t('companions.detail.title')} />}
      footer={companion && <BuyPlanButton companion={companion} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<CompanionDetailSkeleton />}>
        {() =>
          companion ? (
            <CompanionDetail companion={companion} />
          ) : (
            <EmptyState
              icon="people"
              title={t('companions.detail.goneTitle')}
              message={t('companions.detail.goneMessage')}
            >
              <Button label={t('common.back')} onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function CompanionDetail({ companion }: { companion: CompanionResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name, claimStatus, claimedAt } = companion;
  return (
    <>
      <OfflineBanner />
      <CompanionProfileCard companion={companion} />
      {claimStatus === 'claimed' && claimedAt && (
        <ListGroup>
          <ListRow
            icon="checkmark-circle"
            tone="success"
            title={t('companions.link.claimedTitle', { date: formatDate(claimedAt) })}
            subtitle={t('companions.link.claimedMessage', { name })}
          />
        </ListGroup>
      )}
      <ClaimLinkCard companion={companion} canReplaceLink />
      <AssignedPlanList companion={companion} />
      <DeleteCompanionRow companion={companion} />
    </>
  );
}

function BuyPlanButton({ companion }: { companion: CompanionResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id, claimStatus } = companion;
  const hasUnclaimedPlan = claimStatus === 'waiting' || claimStatus === 'expired';
  return (
    <Button
      variant={hasUnclaimedPlan ? 'secondary' : 'primary'}
      icon="add"
      label={t('companions.detail.buyPlan')}
      disabled={!isOnline}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Shop', params: { assigneeId: id } }, { pop: true })
      }
    />
  );
}

function CompanionDetailSkeleton() {
  return (
    <>
      <Skeleton>
        <SkeletonBlock className="h-[88px] rounded-2xl" />
      </Skeleton>
      <ListSkeleton rowCount={2} />
    </>
  );
}
