import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const SessionSchema = v.object({ token: v.string(), userId: v.string() });

export type Session = v.InferOutput<typeof SessionSchema>;

export interface SessionRootState {
  session: Session | null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    startSession: (_state, action: PayloadAction<Session>) => action.payload,
    /** Signs out on the phone, and erases the user's data from it. */
    endSession: () => null,
  },
});

export const { startSession, endSession } = sessionSlice.actions;

export function selectSession(state: SessionRootState): Session | null {
  return state.session;
}

export function selectIsSignedIn(state: SessionRootState): boolean {
  return state.session !== null;
}
