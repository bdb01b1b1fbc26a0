import axios from 'axios';

import type { LiveSocket, ServerConnection } from '@/lib/dependencies';

const REQUEST_TIMEOUT_MS = 15_000;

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
