import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import { createFakeServices, type FakeServices } from '@/dev/device/fake-services';
import { SESSION } from '@/dev/fixtures/user';
import { createInMemoryApi, type InMemoryApi, type Responses } from '@/dev/in-memory-api';
import { createInMemoryConnection } from '@/dev/in-memory-connection';
import { SESSION_KEY } from '@/lib/persistence/storage-keys';

interface RenderOptions {
  /** The screen to open, such as `/esims`, or a whole link. */
  path?: string;
  isSignedIn?: boolean;
  responses?: Responses;
  /** Sets the stand-ins up before the app starts. */
  arrange?: (standIns: { api: InMemoryApi; device: FakeServices }) => void;
}

/** Moves the clock, and lets the requests and renders that follow from it finish. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets pending requests and renders finish. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < 3; round++) {
    await advanceTime(20);
  }
}

/** Presses the control with this accessible name, and lets the result render. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

/** Sets the text of the field with this label in one change, as a paste or autofill does. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Starts the whole app, with its real store and navigation, on the stand-ins of `dev/`. */
export async function renderApp({
  path,
  isSignedIn = true,
  responses,
  arrange,
}: RenderOptions = {}) {
  const api = createInMemoryApi();
  const device = createFakeServices();
  const server = createInMemoryConnection(api);

  async function startApp(startPath: string | undefined): Promise<void> {
    device.links.initialUrl = startPath?.replace(/^\//, 'landfall://') ?? null;
    render(<App dependencies={{ device, server }} />);
    await flushUpdates();
  }

  /** Kills the app and starts it again with what it has saved. */
  async function restartApp(restartPath?: string): Promise<void> {
    await flushUpdates();
    screen.unmount();
    await startApp(restartPath);
  }

  /** Sends a live update, and lets the refetch render. */
  async function announceChange(...topics: Parameters<typeof server.announceChange>[0]) {
    act(() => server.announceChange(topics));
    await flushUpdates();
  }

  /** Switches airplane mode on or off. */
  async function setOnline(isOnline: boolean): Promise<void> {
    api.setReachable(isOnline);
    act(() => device.network.setType(isOnline ? 'wifi' : 'none'));
    await flushUpdates();
  }

  if (isSignedIn) {
    device.secureStorage.items.set(SESSION_KEY, JSON.stringify(SESSION));
  }
  api.respond(responses ?? {});
  arrange?.({ api, device });
  await startApp(path);
  return { api, device, announceChange, restartApp, setOnline };
}
