import * as v from 'valibot';

import { defineStoredValue } from './store/stored-values';

/** The token of an opened claim link, until the server has answered for it. */
export const pendingClaimToken = defineStoredValue({
  key: 'pendingClaimToken',
  scope: 'device',
  schema: v.nullable(v.string()),
  defaultValue: null,
});

/** The token of the last link that was claimed on this phone. */
export const claimedToken = defineStoredValue({
  key: 'claimedToken',
  scope: 'device',
  schema: v.nullable(v.string()),
  defaultValue: null,
});

/** Returns the token in `https://host/claim/{token}` or `landfall://claim/{token}`. */
export function parseClaimToken(url: string): string | undefined {
  return /^(?:landfall:\/|https?:\/\/[^/]+)\/claim\/([\w-]+)/.exec(url)?.[1];
}
