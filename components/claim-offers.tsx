import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useListPendingClaimsQuery } from '@/lib/api';

import { DestinationIcon } from './destination-icon';
import { Button } from './ui/button';
import { ListGroup } from './ui/list-group';
import { ListRow } from './ui/list-row';
import { SectionLabel } from './ui/section-label';

/** The eSIMs that someone bought for this user's number. Renders nothing when there are none. */
export function ClaimOffers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPlanTitle } = useFormatters();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();
  const claims = useListPendingClaimsQuery().data?.items ?? [];
  if (claims.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('companions.offers.label')}</SectionLabel>
      <ListGroup>
        {claims.map(({ id, plans, buyerPhoneLastDigits: digits }) => {
          const title = plans.map(formatPlanTitle).join(', ');
          const claimButton = (
            <Button
              size="small"
              label={t('companions.offers.claim')}
              accessibilityLabel={t('companions.offers.claimNamed', { plan: title })}
              disabled={!isOnline}
              onPress={() => navigation.navigate('ClaimById', { claimId: id })}
            />
          );
          return (
            <ListRow
              key={id}
              leading={plans[0] && <DestinationIcon destination={plans[0].destination} size={40} />}
              title={title}
              subtitle={
                digits
                  ? t('companions.offers.from', { digits })
                  : t('companions.offers.fromUnknown')
              }
              footer={hasLargeText && claimButton}
              trailing={!hasLargeText && claimButton}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
