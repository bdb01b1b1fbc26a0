import { screen } from '@testing-library/react-native';

import { buildEsim } from '@/dev/fixtures/esims';
import { buildPreparingOrder } from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';
import { advanceTime, flushUpdates, renderApp } from '@/test/render-app';

function renderMyEsims(order = buildPreparingOrder()) {
  return renderApp({
    path: '/esims',
    responses: { listOrders: { items: [order], nextCursor: null } },
  });
}

test('a paid order shows as preparing, without support at first', async () => {
  await renderMyEsims();

  expect(screen.getByText('Preparing your eSIM')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Contact support' })).toBeNull();
});

test('offers support five minutes after the payment', async () => {
  await renderMyEsims(buildPreparingOrder({ paidAt: offsetNow({ minutes: -4.9 }) }));

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
});

test('polling replaces the card with the eSIM when no live update arrives', async () => {
  const { api } = await renderMyEsims();
  api.respond({ listOrders: { items: [], nextCursor: null }, listEsims: { items: [buildEsim()] } });

  await advanceTime(3000);
  await flushUpdates();

  expect(screen.queryByText('Preparing your eSIM')).toBeNull();
  expect(screen.getByRole('button', { name: /^Install/ })).toBeOnTheScreen();
});

test('does not poll without a preparing order', async () => {
  const { api } = await renderApp({ path: '/esims' });
  const requestCount = api.getRequests('listOrders').length;

  await advanceTime(10_000);

  expect(api.getRequests('listOrders')).toHaveLength(requestCount);
});
