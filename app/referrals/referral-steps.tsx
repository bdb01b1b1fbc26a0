import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { ReferralOffer } from '@/hooks/use-referral-offer';

const STEPS = [
  { key: 'share', icon: 'paper-plane', tone: 'neutral' },
  { key: 'order', icon: 'pricetag', tone: 'accent' },
  { key: 'earn', icon: 'gift', tone: 'success' },
] as const;

export function ReferralSteps({ offer }: { offer: ReferralOffer }) {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        {STEPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`referrals.steps.${key}.title`, offer)}
            subtitle={t(`referrals.steps.${key}.message`)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted" className="px-1">
        {t('referrals.steps.terms')}
      </Text>
    </>
  );
}
