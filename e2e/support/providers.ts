import { expect } from '@playwright/test';

import { PROVIDERS_URL } from './environment';
import { sendJson } from './http';

/** Calls the fake providers' control API. `path` is relative to `/control`. */
export function controlProviders<Result = void>(path: string, body?: unknown, method?: string) {
  return sendJson<Result>(`${PROVIDERS_URL}/control${path}`, { body, method });
}

export async function readSignInCode(phone: string): Promise<string> {
  const path = `/sms?phone=${encodeURIComponent(phone)}`;
  const listMessages = async () =>
    (await controlProviders<{ items: { text: string }[] }>(path)).items;
  await expect.poll(listMessages).not.toHaveLength(0);
  return (await listMessages()).at(-1)?.text.match(/\d{6}/)?.[0] ?? '';
}

/** Injects a fault, and returns the function that removes it. */
export async function addFault(fault: object): Promise<() => Promise<void>> {
  const { id } = await controlProviders<{ id: string }>('/faults', fault);
  return () => controlProviders(`/faults/${id}`, undefined, 'DELETE');
}
