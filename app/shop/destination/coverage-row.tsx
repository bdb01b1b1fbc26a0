import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageSheet } from '@/components/coverage-sheet';
import { ListRow } from '@/components/ui/list-row';
import type { Plan } from '@/lib/api';

export function CoverageRow({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="earth"
        title={t('shop.coverage.title', { count: plan.countryCodes.length })}
        subtitle={t('shop.coverage.open')}
        onPress={() => setIsOpen(true)}
      />
      <CoverageSheet plan={plan} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
