import { AxiosError, type AxiosAdapter } from 'axios';

import { createServerConnection } from '@/lib/api/server-connection';
import type { UserTag } from '@/lib/api/tags';
import type { LiveSocket, ServerConnection } from '@/lib/api/server-connection';

import type { InMemoryApi } from './in-memory-api';

export interface InMemoryConnection extends ServerConnection {
  /** Sends a live update to the open sockets. */
  announceChange(topics: UserTag[]): void;
}

/** Connects the app's HTTP client to `api`. */
export function createInMemoryConnection(api: InMemoryApi): InMemoryConnection {
  const { httpClient } = createServerConnection('https://api.landfall.example');
  const sockets = new Set<LiveSocket>();

  const handleRequest: AxiosAdapter = async (config) => {
    const outcome = await api.handleRequest(config.method ?? 'get', httpClient.getUri(config), {
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    if (typeof outcome === 'string') {
      const code = outcome === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
      throw new AxiosError(outcome, code, config);
    }
    const { status, body } = outcome;
    const response = { status, statusText: '', headers: {}, data: JSON.stringify(body), config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return response;
  };
  httpClient.defaults.adapter = handleRequest;

  return {
    httpClient,
    openLiveSocket() {
      const socket: LiveSocket = { send: () => {}, close: () => sockets.delete(socket) };
      sockets.add(socket);
      return socket;
    },
    announceChange(topics) {
      sockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify({ topics }) }));
    },
  };
}
