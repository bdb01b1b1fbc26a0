import * as v from 'valibot';

import { defineStoredValue } from '@/lib/store/stored-values';

/** What a support request is about. */
export type SupportSubject = { orderId?: string; iccid?: string };

const SupportDraftSchema = v.object({
  replyAddress: v.string(),
  message: v.string(),
  subject: v.object({ orderId: v.optional(v.string()), iccid: v.optional(v.string()) }),
  screenshot: v.nullable(
    v.object({ uri: v.string(), mimeType: v.string(), byteCount: v.number() }),
  ),
});

export type SupportDraft = v.InferOutput<typeof SupportDraftSchema>;

export const EMPTY_DRAFT: SupportDraft = {
  replyAddress: '',
  message: '',
  subject: {},
  screenshot: null,
};

export const supportDraft = defineStoredValue({
  key: 'supportDraft',
  scope: 'user',
  schema: SupportDraftSchema,
  defaultValue: EMPTY_DRAFT,
});

export function isEmptySubject({ orderId, iccid }: SupportSubject): boolean {
  return !orderId && !iccid;
}

/** An unsent message keeps its subject, unless the form is opened for another one. */
export function chooseSubject(draft: SupportDraft, routeSubject: SupportSubject): SupportSubject {
  return isEmptySubject(routeSubject) && draft.message !== '' ? draft.subject : routeSubject;
}
