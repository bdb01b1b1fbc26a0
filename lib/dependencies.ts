import type { AxiosInstance } from 'axios';

import type { DeviceServices } from './device/services';

/** The part of `WebSocket` that live updates use. */
export interface LiveSocket {
  onopen?: (() => void) | null;
  onmessage?: ((event: { data: unknown }) => void) | null;
  onclose?: (() => void) | null;
  send(data: string): void;
  close(): void;
}

export interface ServerConnection {
  httpClient: AxiosInstance;
  openLiveSocket(): LiveSocket;
}

/** What an entry point hands to `<App>`. */
export interface AppDependencies {
  device: DeviceServices;
  server: ServerConnection;
}
