import { useTranslation } from 'react-i18next';

import { MyEsimsButton } from './my-esims-button';
import { EmptyState } from './ui/empty-state';

/** The state of a screen whose eSIM is not in the user's list. */
export function MissingEsim() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search" title={t('esims.missing.title')} message={t('esims.missing.message')}>
      <MyEsimsButton />
    </EmptyState>
  );
}
