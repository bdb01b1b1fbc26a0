import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { api } from '@/lib/api';

import type { PurchaseTarget } from './use-purchase-target';

export function PurchaseTargetNotice({ esimId, assigneeId }: PurchaseTarget) {
  const { t } = useTranslation();
  const companions = api.endpoints.listCompanions.useQueryState().data?.items;
  const assignee = companions?.find(({ id }) => id === assigneeId);
  if (assignee) {
    return <Notice icon="person" message={t('shop.buyingFor', { name: assignee.name })} />;
  }
  return esimId ? <Notice icon="add-circle" message={t('shop.addingToEsim')} /> : null;
}
