import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';

const FACTS = [
  { id: 'validity', icon: 'airplane' },
  { id: 'dataOnly', icon: 'call' },
  { id: 'hotspot', icon: 'wifi' },
  { id: 'refund', icon: 'arrow-undo' },
] as const;

export function PlanFacts({ mustInstallBeforeTravel }: { mustInstallBeforeTravel: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('shop.facts.title')}</SectionLabel>
      <ListGroup>
        {mustInstallBeforeTravel && (
          <ListRow
            icon="download"
            tone="warning"
            title={t('shop.facts.installFirst.title')}
            subtitle={t('shop.facts.installFirst.message')}
          />
        )}
        {FACTS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`shop.facts.${id}.title`)}
            subtitle={t(`shop.facts.${id}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
