import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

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

export function createServerConnection(apiUrl: string): ServerConnection {
  return {
    httpClient: axios.create({
      baseURL: apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      // FastAPI reads a list from a repeated parameter: `status=a&status=b`.
      paramsSerializer: { indexes: null },
      transitional: { clarifyTimeoutError: true },
    }),
    openLiveSocket: () =>
      new WebSocket(new URL('/v1/live', apiUrl.replace(/^http/, 'ws')).href) as LiveSocket,
  };
}
