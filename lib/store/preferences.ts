import * as v from 'valibot';

import { LANGUAGES } from '@/lib/languages';

import { defineStoredValue } from './stored-values';

export const appearancePreference = defineStoredValue({
  key: 'appearance',
  scope: 'device',
  schema: v.picklist(['system', 'light', 'dark']),
  defaultValue: 'system',
});

export const languagePreference = defineStoredValue({
  key: 'language',
  scope: 'device',
  schema: v.picklist(['system', ...LANGUAGES]),
  defaultValue: 'system',
});
