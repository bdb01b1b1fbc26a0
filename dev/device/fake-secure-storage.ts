import type { SecureStorage } from '@/lib/device/secure-storage';

export interface FakeSecureStorage extends SecureStorage {
  items: Map<string, string>;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
