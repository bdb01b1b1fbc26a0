import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useDevice } from '@/hooks/use-device';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePushPermission } from '@/hooks/use-push-permission';
import { useAppStore } from '@/hooks/use-store';
import { api, useSetLocalRemindersMutation, type PushTokenRequest } from '@/lib/api';
import type { PushMessage } from '@/lib/device/push-service';
import { selectIsSignedIn } from '@/lib/store/session';
import { defineStoredValue, selectStoredValue, setStoredValue } from '@/lib/store/stored-values';

import { getReminderId, listExpiryReminders, type ExpiryReminder } from './expiry-reminders';

/** The plans whose reminder this phone has scheduled or shown, so that the server sends none. */
const remindedPlanIds = defineStoredValue({
  key: 'remindedPlanIds',
  scope: 'user',
  schema: v.array(v.string()),
  defaultValue: [],
});

/** Returns the reminders that the user wants, or undefined until that is known. */
function useEnabledReminders(): ExpiryReminder[] | undefined {
  const now = useNow();
  const { permission } = usePushPermission();
  const { data: esims } = api.endpoints.listEsims.useQueryState();
  const { data: settings } = api.endpoints.getAlertSettings.useQueryState();
  if (!esims || !settings || permission === 'unknown') {
    return undefined;
  }
  const isEnabled = permission === 'granted' && settings.pushEnabled;
  return isEnabled ? listExpiryReminders(esims.items, now) : [];
}

/**
 * Schedules each one-day-left reminder on the phone, so that it fires without a connection. So that
 * none shows twice, a reminder is scheduled only after the server has agreed not to push it, and
 * is cancelled before the server takes it back.
 */
export function useExpiryReminders(registration: PushTokenRequest | undefined): void {
  const { t } = useTranslation();
  const { getDestinationName } = useFormatters();
  const { push } = useDevice();
  const store = useAppStore();
  const [setLocalReminders] = useSetLocalRemindersMutation();
  const reminders = useEnabledReminders();
  const lastSyncRef = useRef(Promise.resolve());

  function buildMessage(reminder: ExpiryReminder): PushMessage {
    const { planInstanceId, esimId, destination, hasNextPlan } = reminder;
    return {
      id: getReminderId(planInstanceId),
      title: t('notifications.reminder.title', { destination: getDestinationName(destination) }),
      body: t(`notifications.reminder.${hasNextPlan ? 'bodyWithNextPlan' : 'body'}`),
      data: { kind: 'planExpiring', esimId, planInstanceId },
      channelId: 'usage',
    };
  }

  const syncReminders = useEffectEvent(async () => {
    if (!reminders || !selectIsSignedIn(store.getState())) {
      return;
    }
    const previousIds = selectStoredValue(store.getState(), remindedPlanIds);
    const isUpcoming = ({ timestamp }: ExpiryReminder) => timestamp > Date.now();
    const planInstanceIds = reminders
      .filter((reminder) => isUpcoming(reminder) || previousIds.includes(reminder.planInstanceId))
      .map(({ planInstanceId }) => planInstanceId);

    const obsoleteIds = previousIds.filter((id) => !planInstanceIds.includes(id));
    await push.cancelReminders(obsoleteIds.map(getReminderId));
    if (!registration) {
      return;
    }
    const { error } = await setLocalReminders({
      localRemindersRequest: { token: registration.token, planInstanceIds },
    });
    // After a failure, the next registration starts another attempt.
    if (error || !selectIsSignedIn(store.getState())) {
      return;
    }
    store.dispatch(setStoredValue(remindedPlanIds, planInstanceIds));
    await Promise.all(
      reminders
        .filter(isUpcoming)
        .map((reminder) => push.scheduleReminder(buildMessage(reminder), reminder.timestamp)),
    );
  });

  // A usage update changes the eSIM list but no reminder, and must send no request.
  const remindersKey = JSON.stringify(reminders);
  useEffect(() => {
    // One at a time, so that the server receives the latest list last.
    lastSyncRef.current = lastSyncRef.current
      .then(() => syncReminders())
      .catch((error) => console.warn('Scheduling the expiry reminders failed.', error));
  }, [registration, remindersKey]);
}
