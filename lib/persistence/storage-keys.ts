/** The version in these keys is that of the storage format. A change to it needs a migration. */
export const KEY_PREFIX = 'v1/';

export const SESSION_KEY = 'v1.session';
export const DEVICE_VALUES_KEY = `${KEY_PREFIX}device/values`;
// Outside `KEY_PREFIX`, because saving the store removes every other key under it.
export const PENDING_DIRECTION_KEY = 'pending-layout-direction';

/** Returns the AsyncStorage keys of one user's data, or of the signed-out state. */
export function getUserKeys(userId: string | undefined): { values: string; queryPrefix: string } {
  const prefix = `${KEY_PREFIX}users/${userId ?? 'signed-out'}/`;
  return { values: `${prefix}values`, queryPrefix: `${prefix}queries/` };
}
