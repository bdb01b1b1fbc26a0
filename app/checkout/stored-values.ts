import * as v from 'valibot';

import { defineStoredValue } from '@/lib/store/stored-values';

/** The order whose payment result the user has not seen yet. */
export const unfinishedOrderId = defineStoredValue({
  key: 'unfinishedOrderId',
  scope: 'user',
  schema: v.nullable(v.string()),
  defaultValue: null,
});

export const isPhoneUnlocked = defineStoredValue({
  key: 'isPhoneUnlocked',
  scope: 'device',
  schema: v.boolean(),
  defaultValue: false,
});
