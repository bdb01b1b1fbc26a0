import { useTranslation } from 'react-i18next';

import { getErrorMessage, isConnectionError } from '@/lib/api/api-error';

import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';

export function QueryError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'warning'}
      size={112}
      title={t(isOffline ? 'common.errors.connectionTitle' : 'common.errors.title')}
      message={getErrorMessage(error, t)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}
