import * as v from 'valibot';

import type { LiveSocket } from './server-connection';
import { USER_TAGS, type UserTag } from './tags';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const MessageSchema = v.pipe(v.string(), v.parseJson(), v.object({ topics: v.array(v.string()) }));

interface LiveUpdateOptions {
  openSocket: () => LiveSocket;
  token: string;
  onChange: (tags: UserTag[]) => void;
}

/** Keeps a WebSocket open and reports which data changed. Returns the function that stops it. */
export function subscribeToLiveUpdates({
  openSocket,
  token,
  onChange,
}: LiveUpdateOptions): () => void {
  let socket: LiveSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function handleMessage(event: { data: unknown }): void {
    const message = v.safeParse(MessageSchema, event.data);
    if (!message.success) {
      return;
    }
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    const { topics } = message.output;
    // No topics confirms the subscription. Anything may have changed before it.
    onChange(USER_TAGS.filter((tag) => topics.length === 0 || topics.includes(tag)));
  }

  function scheduleReconnect(): void {
    // The jitter spreads the clients that one server restart disconnects.
    reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connectSocket(): void {
    socket = openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = scheduleReconnect;
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
