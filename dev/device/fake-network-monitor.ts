import type { NetworkMonitor, NetworkType } from '@/lib/device/network-monitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setType(type: NetworkType): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(type: NetworkType) => void>();
  let currentType: NetworkType = 'wifi';
  return {
    setType(type) {
      currentType = type;
      listeners.forEach((listener) => listener(type));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentType);
      return () => listeners.delete(listener);
    },
  };
}
