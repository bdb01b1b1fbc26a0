import type { PushService } from '@/lib/device/push-service';

export function createFakePushService(): PushService {
  return {};
}
