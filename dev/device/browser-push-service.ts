import type { PushMessage, PushService } from '@/lib/device/push-service';

import type { FakePushService } from './fake-push-service';

const PERMISSION_KEY = 'dev/push-permission';
const BANNER_ID = 'push-banner';
const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `
  position: fixed; inset: 8px 64px auto; z-index: 1000; padding: 10px 14px; border: 0;
  border-radius: 16px; background: #2b2f36; color: white; font: 13px/1.4 system-ui;
  text-align: start; cursor: pointer;`;

function removeBanner(): void {
  document.getElementById(BANNER_ID)?.remove();
}

function showBanner({ title, body }: PushMessage, onPress: () => void): void {
  removeBanner();
  const banner = Object.assign(document.createElement('button'), {
    id: BANNER_ID,
    ariaLabel: `Push: ${title}`,
    onclick() {
      banner.remove();
      onPress();
    },
  });
  banner.style.cssText = BANNER_STYLE;
  banner.append(
    Object.assign(document.createElement('b'), { textContent: title }),
    Object.assign(document.createElement('div'), { textContent: body }),
  );
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Extends `fake` with a banner in place of the system's, and a permission that survives a reload. */
export function createBrowserPushService(fake: FakePushService): PushService {
  fake.isPermitted ||= localStorage.getItem(PERMISSION_KEY) === 'true';
  return {
    ...fake,
    async requestPermission() {
      const isGranted = await fake.requestPermission();
      localStorage.setItem(PERMISSION_KEY, String(isGranted));
      return isGranted;
    },
    async showMessage(message) {
      await fake.showMessage(message);
      showBanner(message, () => fake.pressMessage(message.data));
    },
    async clearAll() {
      await fake.clearAll();
      removeBanner();
    },
  };
}
