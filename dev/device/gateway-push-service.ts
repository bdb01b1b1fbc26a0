import type { PushService } from '@/lib/device/push-service';

/** Receives the pushes that the fake gateway at `providersUrl` has recorded. */
export function createGatewayPushService(_providersUrl: string): PushService {
  return {};
}
