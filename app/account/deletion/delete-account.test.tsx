import { screen } from '@testing-library/react-native';

import { JAPAN } from '@/dev/fixtures/catalog';
import { ORDER_ID, PLAN_INSTANCE_ID } from '@/dev/fixtures/ids';
import { buildDeliveredOrder } from '@/dev/fixtures/orders';
import type { DeletionPreview, PlanLostByDeletion } from '@/lib/api';
import { SESSION_KEY } from '@/lib/persistence/storage-keys';
import { press, renderApp } from '@/test/render-app';

const PLAN: PlanLostByDeletion = {
  id: PLAN_INSTANCE_ID,
  destination: JAPAN,
  dataMB: 10_000,
  remainingMB: 1800,
  orderId: ORDER_ID,
  isRefundRequested: false,
};

function renderDeletion(preview: Partial<DeletionPreview> = {}) {
  return renderApp({
    path: '/delete-account',
    responses: {
      getDeletionPreview: { plans: [], creditCents: 0, hasOpenOrders: false, ...preview },
      getOrder: buildDeliveredOrder(),
      requestRefund: buildDeliveredOrder({ status: 'refundRequested' }),
      deleteMe: null,
    },
  });
}

function getDeleteButton() {
  return screen.getByRole('button', { name: 'Delete my account' });
}

test('lists the plans and the credit that would be lost', async () => {
  await renderDeletion({ plans: [PLAN], creditCents: 600 });

  expect(screen.getByText('1.8 GB left')).toBeOnTheScreen();
  expect(screen.getByText('€6.00 credit')).toBeOnTheScreen();
});

test("requests the refund of a plan's order", async () => {
  const { api } = await renderDeletion({ plans: [PLAN] });

  await press('Get a refund for Japan · 10 GB');
  await press('Request refund');

  expect(api.getRequests('requestRefund')[0]?.params).toEqual({ order_id: ORDER_ID });
});

test.each([
  ['someone else bought', { ...PLAN, orderId: null }],
  ['is already being refunded', { ...PLAN, isRefundRequested: true }],
])('offers no refund for a plan that %s', async (_description, plan) => {
  await renderDeletion({ plans: [plan] });

  expect(screen.getByText('Japan · 10 GB')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Get a refund/ })).toBeNull();
});

test('blocks the deletion while a payment or refund is open', async () => {
  await renderDeletion({ hasOpenOrders: true });

  expect(screen.getByText('A payment or refund is still open')).toBeOnTheScreen();
  expect(getDeleteButton()).toBeDisabled();
});

test('allows the deletion as soon as the open refund has finished', async () => {
  const { api, announceChange } = await renderDeletion({ hasOpenOrders: true });

  api.respond({ getDeletionPreview: { plans: [], creditCents: 0, hasOpenOrders: false } });
  await announceChange('orders');

  expect(getDeleteButton()).toBeEnabled();
});

test('blocks the deletion while the preview is outdated', async () => {
  const { api, announceChange } = await renderDeletion();

  api.refuse('getDeletionPreview', 500, { code: 'internal', message: 'Our fault.' });
  await announceChange('orders');

  expect(getDeleteButton()).toBeDisabled();
});

test('blocks the deletion offline', async () => {
  const { setOnline } = await renderDeletion();

  await setOnline(false);

  expect(getDeleteButton()).toBeDisabled();
});

test('repeats the losses in the confirmation', async () => {
  await renderDeletion({ plans: [PLAN], creditCents: 600 });

  await press('Delete my account');

  expect(screen.getByText(/^1 plan with data left stops working/)).toBeOnTheScreen();
  expect(screen.getByText('You lose €6.00 of credit.')).toBeOnTheScreen();
});

test('deletes nothing when the user keeps the account', async () => {
  const { api } = await renderDeletion();

  await press('Delete my account');
  await press('Keep my account');

  expect(api.getRequests('deleteMe')).toEqual([]);
});

test('deletes the account and signs out after the confirmation', async () => {
  const { api, device } = await renderDeletion();

  await press('Delete my account');
  await press('Delete for good');

  expect(api.getRequests('deleteMe')).toHaveLength(1);
  expect(device.secureStorage.items.has(SESSION_KEY)).toBe(false);
});

test("stays signed in and shows the server's refusal", async () => {
  const { api, device } = await renderDeletion();
  api.refuse('deleteMe', 409, { code: 'account_has_open_orders', message: 'Still in progress.' });

  await press('Delete my account');
  await press('Delete for good');

  expect(screen.getByRole('alert')).toHaveTextContent('Still in progress.');
  expect(device.secureStorage.items.has(SESSION_KEY)).toBe(true);
});
