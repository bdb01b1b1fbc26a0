import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompanionAvatar } from '@/components/companion-avatar';
import { CompanionFormSheet } from '@/components/companion-form-sheet';
import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useListCompanionsQuery, type CompanionResponse } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';
import { formatPhoneNumber } from '@/lib/phone-number';

import { AssignedPlanList } from './assigned-plan-list';
import { ClaimLinkCard } from './claim-link-card';
import { DeleteCompanionSheet } from './delete-companion-sheet';

export function CompanionDetailScreen({ route, navigation }: ScreenProps<'CompanionDetail'>) {
  const { t } = useTranslation();
  const query = useListCompanionsQuery();
  const companion = query.data?.items.find(({ id }) => id === route.params.companionId);
  return (
    <Screen
      header={<ScreenHeader title={t('companions.detail.title')} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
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
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const { id, name, phone } = companion;
  return (
    <>
      <View className="items-center gap-1 py-2">
        <CompanionAvatar name={name} size={72} />
        <Text role="heading" variant="heading" className="mt-2 text-center">
          {name}
        </Text>
        <Text color="muted">{formatPhoneNumber(phone)}</Text>
      </View>
      <ClaimLinkCard companion={companion} />
      <AssignedPlanList companion={companion} />
      <ListGroup>
        <ListRow
          icon="globe"
          title={t('companions.detail.buyPlan', { name })}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Shop', params: { assigneeId: id } },
              { pop: true },
            )
          }
        />
        <ListRow
          icon="create"
          title={t('companions.form.editTitle')}
          onPress={() => setIsEditing(true)}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('companions.detail.delete')}
          hasChevron={false}
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
      <CompanionFormSheet
        companion={companion}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
      <DeleteCompanionSheet
        companion={companion}
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
