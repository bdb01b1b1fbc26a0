import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimStatusBadge } from '@/components/claim-status-badge';
import { CompanionAvatar } from '@/components/companion-avatar';
import { CompanionFormSheet } from '@/components/companion-form-sheet';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useListCompanionsQuery } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';
import { formatPhoneNumber } from '@/lib/phone-number';

export function CompanionsScreen({ navigation }: ScreenProps<'Companions'>) {
  const { t } = useTranslation();
  const query = useListCompanionsQuery();
  const hasLargeText = useHasLargeText();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const addButton = (
    <Button icon="add" label={t('companions.add')} onPress={() => setIsFormOpen(true)} />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('companions.title')} />}
      footer={query.data?.items.length ? addButton : undefined}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="people"
              title={t('companions.emptyTitle')}
              message={t('companions.emptyMessage')}
            >
              {addButton}
            </EmptyState>
          ) : (
            <>
              <OfflineBanner />
              <ListGroup>
                {items.map(({ id, name, phone, claimStatus }) => (
                  <ListRow
                    key={id}
                    leading={!hasLargeText && <CompanionAvatar name={name} />}
                    title={name}
                    subtitle={formatPhoneNumber(phone)}
                    footer={claimStatus !== 'noPlan' && <ClaimStatusBadge status={claimStatus} />}
                    accessibilityLabel={`${name}, ${t(`companions.status.${claimStatus}`)}`}
                    onPress={() => navigation.navigate('CompanionDetail', { companionId: id })}
                  />
                ))}
              </ListGroup>
              <Text variant="caption" color="muted" className="px-1">
                {t('companions.explanation')}
              </Text>
            </>
          )
        }
      </QueryContent>
      <CompanionFormSheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} />
    </Screen>
  );
}
