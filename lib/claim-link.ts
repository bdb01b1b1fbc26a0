import * as v from 'valibot';

import { defineStoredValue } from './store/stored-values';

/** The token of an opened claim link, until the server has answered for it. */
export const pendingClaimToken = defineStoredValue({
  key: 'pendingClaimToken',
  scope: 'device',
  schema: v.nullable(v.string()),
  defaultValue: null,
});

/** The token of the last link that the user claimed. */
export const claimedToken = defineStoredValue({
  key: 'claimedToken',
  scope: 'user',
  schema: v.nullable(v.string()),
  defaultValue: null,
});

/** Returns the token in `https://host/claim/{token}` or `landfall://claim/{token}`. */
export function parseClaimToken(url: string): string | undefined {
  return /^(?:landfall:\/|https?:\/\/[^/]+)\/claim\/([\w-]+)/.exec(url)?.[1];
}
