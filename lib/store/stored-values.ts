import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { endSession } from './session';

/** `user` values are erased at sign-out. `device` values stay. */
type Scope = 'user' | 'device';

/** Describes a small value that survives a restart, such as a preference or a draft. */
export interface StoredValue<Value> {
  /** Part of the storage format: renaming it, or narrowing `schema`, needs a migration. */
  key: string;
  scope: Scope;
  schema: v.GenericSchema<Value>;
  defaultValue: Value;
}

export type StoredValuesState = Record<Scope, Record<string, unknown>>;

const initialState: StoredValuesState = { user: {}, device: {} };

export const storedValuesSlice = createSlice({
  name: 'storedValues',
  initialState,
  reducers: {
    setValue(state, action: PayloadAction<{ scope: Scope; key: string; value: unknown }>) {
      const { scope, key, value } = action.payload;
      state[scope][key] = value;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(endSession, (state) => {
      state.user = {};
    });
  },
});

export function defineStoredValue<Value>(
  definition: Omit<StoredValue<Value>, 'defaultValue'> & { defaultValue: NoInfer<Value> },
): StoredValue<Value> {
  return definition;
}

export function setStoredValue<Value>({ scope, key }: StoredValue<Value>, value: Value) {
  return storedValuesSlice.actions.setValue({ scope, key, value });
}

/** Returns the saved value, or the default when there is none that matches the schema. */
export function selectStoredValue<Value>(
  state: { storedValues: StoredValuesState },
  { scope, key, schema, defaultValue }: StoredValue<Value>,
): Value {
  const value = state.storedValues[scope][key];
  return v.is(schema, value) ? value : defaultValue;
}
