import * as v from 'valibot';

import { defineStoredValue } from '@/lib/store/stored-values';

import { HABIT_IDS } from './estimate/data-estimate';

const PositiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const storedTripCountries = defineStoredValue({
  key: 'tripCountries',
  scope: 'user',
  schema: v.array(v.string()),
  defaultValue: [],
});

export const storedTripDays = defineStoredValue({
  key: 'tripDays',
  scope: 'user',
  schema: PositiveIntegerSchema,
  defaultValue: 7,
});

export const storedTripDataMB = defineStoredValue({
  key: 'tripDataMB',
  scope: 'user',
  schema: PositiveIntegerSchema,
  defaultValue: 5000,
});

export const storedHabits = defineStoredValue({
  key: 'dataHabits',
  scope: 'user',
  schema: v.array(v.picklist(HABIT_IDS)),
  defaultValue: ['maps', 'browsing'],
});
