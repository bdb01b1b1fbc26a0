import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { api } from '@/lib/api';
import type { ServerConnection } from '@/lib/api/server-connection';

import { connectionSlice } from './connection';
import { endSession, sessionSlice } from './session';
import { storedValuesSlice } from './stored-values';

const rootReducer = combineSlices(api, connectionSlice, sessionSlice, storedValuesSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;

export function createStore(server: ServerConnection, preloadedState?: Partial<RootState>) {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: endSession,
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: server },
        // Both development checks walk the whole catalog after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listener.middleware, api.middleware),
  });
}
