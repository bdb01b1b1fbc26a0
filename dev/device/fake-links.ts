import type { LinkService } from '@/lib/device/links';

export interface FakeLinks extends LinkService {
  initialUrl: string | null;
  installReferrer: string | null;
  openedUrls: string[];
  /** Delivers `url` as if the user had opened it while the app runs. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  const links: FakeLinks = {
    initialUrl: null,
    installReferrer: null,
    openedUrls: [],
    receiveUrl: (url) => listeners.forEach((listener) => listener(url)),
    getInitialUrl: async () => links.initialUrl,
    getInstallReferrer: async () => links.installReferrer,
    openUrl: async (url) => void links.openedUrls.push(url),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return links;
}
