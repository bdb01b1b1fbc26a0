export type PushService = object;

export function createPhonePushService(): PushService {
  return {};
}
