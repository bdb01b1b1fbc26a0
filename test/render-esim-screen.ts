import { screen } from '@testing-library/react-native';

import { buildIphone } from '@/dev/fixtures/phones';
import type { EsimResponse } from '@/lib/api';
import type { PhoneInfo } from '@/lib/device/esim-installer';

import { renderApp } from './render-app';

/** Starts the app at `path`, on `phone`, for a user who has only `esim`. */
export function renderEsimScreen(
  path: string,
  esim: EsimResponse,
  phone: PhoneInfo = buildIphone(),
) {
  return renderApp({
    path,
    responses: { listEsims: { items: [esim] } },
    arrange: ({ device }) => (device.esimInstaller.phone = phone),
  });
}

export function expectHeading(name: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}
