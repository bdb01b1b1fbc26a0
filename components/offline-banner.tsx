import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/use-store';
import { selectConnectionStatus } from '@/lib/store/connection';

import { Notice } from './ui/notice';

/** Says why buying and refunds are disabled. Renders nothing while the app is online. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const status = useAppSelector(selectConnectionStatus);
  if (status === 'online') {
    return null;
  }
  return <Notice icon="cloud-offline" message={t(`common.offline.${status}`)} />;
}
