/** The cache tags of one user's data. The server's live updates use them as topics. */
export const USER_TAGS = [
  'alertSettings',
  'companions',
  'credit',
  'esims',
  'me',
  'notifications',
  'orders',
] as const;

export const PUBLIC_TAGS = ['catalog', 'config'] as const;

export type UserTag = (typeof USER_TAGS)[number];
