import { useEffect } from 'react';

import { useAppDispatch } from '@/hooks/use-store';
import { api } from '@/lib/api';

const REFRESH = { forceRefetch: true };

/** Keeps these responses fresh and saved, so that their screens open at once and offline. */
export function useOfflineData(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const { endpoints } = api;
    const subscriptions = [
      dispatch(endpoints.listEsims.initiate(undefined, REFRESH)),
      dispatch(endpoints.getMe.initiate(undefined, REFRESH)),
      dispatch(endpoints.getConfig.initiate()),
      dispatch(endpoints.listDestinations.initiate(undefined, REFRESH)),
      dispatch(endpoints.getAlertSettings.initiate(undefined, REFRESH)),
      dispatch(endpoints.getReferralSummary.initiate(undefined, REFRESH)),
      dispatch(endpoints.listCompanions.initiate(undefined, REFRESH)),
      dispatch(endpoints.creditHistoryPages.initiate(undefined, REFRESH)),
      dispatch(endpoints.notificationPages.initiate(undefined, REFRESH)),
      dispatch(endpoints.orderPages.initiate(undefined, REFRESH)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch]);
}
