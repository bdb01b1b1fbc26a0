import { useCallback } from 'react';

import { selectStoredValue, setStoredValue, type StoredValue } from '@/lib/store/stored-values';

import { useAppDispatch, useAppSelector } from './use-store';

/** Like `useState`, for a value that every screen shares and that survives a restart. */
export function useStoredValue<Value>(
  definition: StoredValue<Value>,
): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectStoredValue(state, definition));
  const setValue = useCallback(
    (nextValue: Value) => void dispatch(setStoredValue(definition, nextValue)),
    [dispatch, definition],
  );
  return [value, setValue];
}
