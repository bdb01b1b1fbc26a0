import { screen } from '@testing-library/react-native';

import { TURKEY } from '@/dev/fixtures/catalog';
import { buildWaitingCompanion } from '@/dev/fixtures/companions';
import { COMPANION_ID, createId, ORDER_ID } from '@/dev/fixtures/ids';
import { buildClosedOrder, buildDeliveredOrder, buildPendingOrder } from '@/dev/fixtures/orders';
import type { ApiRequest } from '@/dev/in-memory-api';
import type { Order } from '@/lib/api';
import { press, renderApp } from '@/test/render-app';

const EMPTY_PAGE = { items: [], nextCursor: null };
const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong.' };
const TURKEY_ORDER = buildDeliveredOrder({ id: createId(301), destination: TURKEY });

/** Answers the unfiltered list with `items`, and other screens' filtered lists with nothing. */
function respondWithOrders(items: Order[], nextCursor: string | null = null) {
  return ({ params }: ApiRequest) =>
    params.status || params.awaitingDelivery ? EMPTY_PAGE : { items, nextCursor };
}

function renderOrders(...orders: Order[]) {
  return renderApp({ path: '/orders', responses: { listOrders: respondWithOrders(orders) } });
}

function renderOrder(order: Order) {
  return renderApp({ path: `/orders/${ORDER_ID}`, responses: { getOrder: order } });
}

describe('the list', () => {
  test('shows the recipient, date, total and status of an order', async () => {
    await renderOrders(buildDeliveredOrder({ assigneeName: 'Mia' }));

    const name = 'Japan · 10 GB, For Mia · 2 Apr, €18.00, Paid';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('has one heading per month, with the year for an earlier one', async () => {
    const dates = ['2027-03-31', '2027-03-01', '2026-03-15'];

    await renderOrders(
      ...dates.map((date, index) =>
        buildDeliveredOrder({ id: createId(301 + index), createdAt: `${date}T12:00:00Z` }),
      ),
    );

    expect(screen.getAllByRole('heading', { name: 'March' })).toHaveLength(1);
    expect(screen.getAllByRole('heading', { name: 'March 2026' })).toHaveLength(1);
  });

  test('leads to the shop when it is empty', async () => {
    await renderOrders();

    await press('Find a destination');

    expect(screen.getByRole('tab', { name: 'Shop', selected: true })).toBeOnTheScreen();
  });

  test('loads the next page when its end is in view', async () => {
    const firstPage = respondWithOrders([buildDeliveredOrder()], 'page-2');
    const secondPage = { items: [TURKEY_ORDER], nextCursor: null };
    await renderApp({
      path: '/orders',
      responses: {
        listOrders: (request) => (request.params.cursor ? secondPage : firstPage(request)),
      },
    });

    expect(screen.getByText('Japan · 10 GB')).toBeOnTheScreen();
    expect(screen.getByText('Turkey · 10 GB')).toBeOnTheScreen();
  });

  test('keeps its rows and offers a retry when the next page fails', async () => {
    const firstPage = respondWithOrders([buildDeliveredOrder()], 'page-2');

    await renderApp({
      path: '/orders',
      arrange: ({ api }) =>
        api.respond({
          listOrders(request) {
            if (Object.keys(request.params).length === 0) {
              api.refuse('listOrders', 500, SERVER_ERROR);
            }
            return firstPage(request);
          },
        }),
    });

    expect(screen.getByText('Japan · 10 GB')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('shows a listed order before its own request is answered', async () => {
    const { api } = await renderOrders(buildDeliveredOrder());
    api.delay('getOrder');

    await press(/Japan · 10 GB/);

    expect(screen.getByText('Payment received')).toBeOnTheScreen();
  });

  test('prefers the list when it is more recent than the saved order', async () => {
    const { api, announceChange } = await renderOrder(buildPendingOrder());
    api.delay('getOrder');
    api.respond({ listOrders: respondWithOrders([buildDeliveredOrder()]) });

    await announceChange('orders');

    expect(screen.getByText('Paid')).toBeOnTheScreen();
  });

  test('shows the breakdown', async () => {
    await renderOrder(buildDeliveredOrder({ creditUsedCents: 300, totalCents: 1500 }));

    for (const amount of ['€20.00', /.€2\.00/, /.€3\.00/, '€15.00']) {
      expect(screen.getByText(amount)).toBeOnTheScreen();
    }
  });

  test('opens the receipt with a fresh link', async () => {
    const { api, device } = await renderOrder(buildDeliveredOrder());
    const receiptUrl = 'https://api.landfall.example/receipts/fresh-token';
    api.respond({ getOrder: buildDeliveredOrder({ receiptUrl }) });

    await press(/Open receipt/);

    expect(device.links.openedUrls).toEqual([receiptUrl]);
  });

  test('shows the error, not the earlier receipt link, when no fresh one arrives', async () => {
    const { api, device } = await renderOrder(buildDeliveredOrder());
    api.refuse('getOrder', 500, SERVER_ERROR);

    await press(/Open receipt/);

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong.');
    expect(device.links.openedUrls).toEqual([]);
  });

  test('contacts support with the order filled in', async () => {
    const { device } = await renderOrder(buildDeliveredOrder());

    await press('Get help with this order');
    await press(/^Chat with us/);

    expect(device.links.openedUrls).toEqual([expect.stringContaining(ORDER_ID)]);
  });

  test('says that the credit of a failed order was returned', async () => {
    await renderOrder({ ...buildClosedOrder('failed'), creditUsedCents: 300 });

    expect(screen.getByText(/€3.00 of credit went back to your balance/)).toBeOnTheScreen();
  });

  test.each(['failed', 'cancelled'] as const)('a %s order can be placed again', async (status) => {
    const { api } = await renderOrder(buildClosedOrder(status));

    await press('Order it again');

    expect(api.getRequests('getQuote')).toMatchObject([{ body: { planId: 'jp-10gb-30d' } }]);
  });

  test('an order that does not exist leads to Orders', async () => {
    await renderApp({
      path: `/orders/${ORDER_ID}`,
      arrange: ({ api }) => api.refuse('getOrder', 404, { code: 'order_not_found', message: '' }),
    });

    await press('See my orders');

    expect(screen.getByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
  });

  test("a companion's order leads to their claim link", async () => {
    await renderApp({
      path: `/orders/${ORDER_ID}`,
      responses: {
        getOrder: buildDeliveredOrder({ assigneeId: COMPANION_ID, assigneeName: 'Mia' }),
        listCompanions: { items: [buildWaitingCompanion()] },
      },
    });

    await press('Mia, Not claimed');

    expect(screen.getByRole('button', { name: 'Share the link' })).toBeOnTheScreen();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with esimClaimed %s, there are %i links to the eSIM', async (esimClaimed, expectedCount) => {
    await renderOrder(buildDeliveredOrder({ esimClaimed }));

    expect(screen.queryAllByRole('button', { name: 'View eSIM' })).toHaveLength(expectedCount);
  });
});

describe('a pending order', () => {
  async function cancelOrder(result: Order) {
    const { api } = await renderOrder(buildPendingOrder());
    api.respond({ cancelOrder: result, getOrder: result });
    await press('Cancel order');
    await press('Yes, cancel it');
  }

  test('is cancelled after a confirmation', async () => {
    await cancelOrder(buildClosedOrder('cancelled'));

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('says so when the payment came before the cancellation', async () => {
    await cancelOrder(buildDeliveredOrder());

    expect(screen.getByText(/Your payment came through first/)).toBeOnTheScreen();
  });

  test('continues to the payment page', async () => {
    const { device } = await renderOrder(buildPendingOrder());

    await press('Continue to payment');
    await press('Open payment page');

    expect(device.paymentBrowser.openedUrls).toEqual(['https://pay.example.com/pay_7Hq2Lm']);
  });

  test('cannot be continued offline', async () => {
    const { setOnline } = await renderOrder(buildPendingOrder());

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Continue to payment' })).toBeDisabled();
  });
});
