import * as v from 'valibot';

import { vNotificationKind } from '@/lib/api/generated/schemas';

const PushDataSchema = v.object({
  kind: vNotificationKind,
  /** Missing from a local reminder. */
  notificationId: v.optional(v.string()),
  esimId: v.optional(v.string()),
  planInstanceId: v.optional(v.string()),
  orderId: v.optional(v.string()),
});

/** What a push or a local reminder is about. */
export type PushData = v.InferOutput<typeof PushDataSchema>;

/** Returns undefined when `payload` has no `kind` that this version of the app knows. */
export function parsePushData(payload: unknown): PushData | undefined {
  const result = v.safeParse(PushDataSchema, payload);
  return result.success ? result.output : undefined;
}
