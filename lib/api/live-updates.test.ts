import { subscribeToLiveUpdates } from './live-updates';
import type { LiveSocket } from './server-connection';
import { USER_TAGS } from './tags';

function subscribe() {
  const sockets: LiveSocket[] = [];
  const onChange = jest.fn();
  const unsubscribe = subscribeToLiveUpdates({
    token: 'secret',
    onChange,
    openSocket() {
      const socket = { send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  });
  return { sockets, onChange, unsubscribe };
}

test('the token is the first message', () => {
  const { sockets } = subscribe();

  sockets[0]?.onopen?.();

  expect(sockets[0]?.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test.each([
  ['{"topics":["orders","esims"]}', [[['esims', 'orders']]]],
  ['{"topics":["orders","addedInALaterRelease"]}', [[['orders']]]],
  ['{"topics":[]}', [[USER_TAGS]]],
  ['not JSON', []],
])('the message %s reports %j', (data, expectedCalls) => {
  const { sockets, onChange } = subscribe();

  sockets[0]?.onmessage?.({ data });

  expect(onChange.mock.calls).toEqual(expectedCalls);
});

test('a closed socket is opened again', () => {
  const { sockets } = subscribe();

  sockets[0]?.onclose?.();
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('unsubscribing cancels a scheduled reconnect', () => {
  const { sockets, unsubscribe } = subscribe();
  sockets[0]?.onclose?.();

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
