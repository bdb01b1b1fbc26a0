import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createId, ORDER_ID } from '@/dev/fixtures/ids';
import { buildDeliveredOrder } from '@/dev/fixtures/orders';
import { buildFriendEntry, buildOrderEntry, buildReferralSummary } from '@/dev/fixtures/referrals';
import type { Responses } from '@/dev/in-memory-api';
import type { CreditHistoryItem } from '@/lib/api';
import { press, renderApp } from '@/test/render-app';

const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong on our side.' };
const SECOND_PAGE = {
  items: [buildFriendEntry({ id: createId(501), friendPhoneSuffix: '1180' })],
  nextCursor: null,
};

function renderRefer(responses: Responses = {}) {
  return renderApp({ path: '/refer', responses });
}

function renderHistory(item: CreditHistoryItem, responses: Responses = {}) {
  return renderRefer({ listCreditHistory: { items: [item], nextCursor: null }, ...responses });
}

test('shows the balance and the counts of friends', async () => {
  await renderRefer({
    getReferralSummary: buildReferralSummary({
      spendableCents: 600,
      joinedCount: 4,
      orderedCount: 1,
    }),
  });

  expect(screen.getByText('€6.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 friends joined')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 friend ordered')).toBeOnTheScreen();
});

test("acceptance 11: the balance rises live when a friend's first order is paid", async () => {
  const { api, announceChange } = await renderRefer();
  api.respond({ getReferralSummary: buildReferralSummary({ spendableCents: 300 }) });

  await announceChange('credit');

  expect(screen.getByText('€3.00')).toBeOnTheScreen();
});

test('shares a message with the offer and the link', async () => {
  const { device } = await renderRefer();

  await press('Share my link');

  expect(device.shareSheet.sharedTexts).toEqual([
    "I use Landfall for mobile data abroad. Here's 10% off your first travel eSIM: https://landfall.example/r/K7M2QX9T",
  ]);
});

test('copies the whole link', async () => {
  await renderRefer();

  await press('Copy my link');

  expect(setStringAsync).toHaveBeenLastCalledWith('https://landfall.example/r/K7M2QX9T');
});

test('shows a QR code for a friend nearby', async () => {
  await renderRefer();

  await press('Show my QR code');

  expect(screen.getByRole('img', { name: 'QR code of your invite link' })).toBeOnTheScreen();
});

test('explains how it works while the history is empty', async () => {
  await renderRefer();

  expect(screen.getByText('You get €3.00 credit')).toBeOnTheScreen();
});

test('keeps the explanation reachable once there is a history', async () => {
  await renderHistory(buildFriendEntry());

  await press('How it works');

  expect(screen.getByText('Your friend gets 10% off')).toBeOnTheScreen();
});

test.each([
  [
    buildFriendEntry({ kind: 'waiting' }),
    'Friend ···· 0923 joined',
    'Waiting for their first order',
    '€3.00',
  ],
  [buildFriendEntry(), 'Friend ···· 0923 ordered', '30 Mar', '+€3.00'],
  [buildFriendEntry({ friendPhoneSuffix: null }), 'A friend ordered', '30 Mar', '+€3.00'],
  [
    buildFriendEntry({ kind: 'reversed', amountCents: -300 }),
    'Friend ···· 0923 got a refund',
    'Credit taken back · 30 Mar',
    '−€3.00',
  ],
  [buildOrderEntry(), 'Used on Japan · 10 GB', '30 Mar', '−€3.00'],
  [
    buildOrderEntry({ kind: 'released', amountCents: 280 }),
    'Back from Japan · 10 GB',
    'Order not paid · 30 Mar',
    '+€2.80',
  ],
  [
    buildOrderEntry({ kind: 'refunded', amountCents: 300 }),
    'Back from Japan · 10 GB',
    'Order refunded · 30 Mar',
    '+€3.00',
  ],
])('explains history entry %#', async (item, title, detail, amount) => {
  await renderHistory(item);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(detail)).toBeOnTheScreen();
  expect(screen.getByText(amount)).toBeOnTheScreen();
});

test('spent credit opens its order', async () => {
  const { api } = await renderHistory(buildOrderEntry(), { getOrder: buildDeliveredOrder() });

  await press(/Used on Japan/);

  expect(api.getRequests('getOrder')[0]?.params).toEqual({ order_id: ORDER_ID });
});

test('a screen reader hears a history entry as one phrase', async () => {
  await renderHistory(buildFriendEntry());

  const label = 'Friend with the number ending in 0923 ordered, 30 Mar, +€3.00';
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('spendable credit leads to the shop', async () => {
  await renderRefer({ getReferralSummary: buildReferralSummary({ spendableCents: 600 }) });

  await press(/^Spend your €6.00/);

  expect(screen.getByRole('tab', { name: 'Shop', selected: true })).toBeOnTheScreen();
});

test("a user who has not ordered can enter a friend's code", async () => {
  await renderRefer();

  await press('I have an invite code');

  expect(screen.getByLabelText('Invite code or link')).toBeOnTheScreen();
});

test('explains a balance that is owed after a reversal', async () => {
  await renderRefer({ getReferralSummary: buildReferralSummary({ owedCents: 300 }) });

  expect(screen.getByText(/The next €3.00 of credit evens that out/)).toBeOnTheScreen();
});

test('loads the next page when the end of the history is in view', async () => {
  await renderRefer({
    listCreditHistory: ({ params }) =>
      params.cursor ? SECOND_PAGE : { items: [buildFriendEntry()], nextCursor: 'page-2' },
  });

  expect(screen.getByText('Friend ···· 1180 ordered')).toBeOnTheScreen();
});

test('a failed history leaves the link usable', async () => {
  await renderApp({
    path: '/refer',
    arrange: ({ api }) => api.refuse('listCreditHistory', 500, SERVER_ERROR),
  });

  expect(screen.getByText(SERVER_ERROR.message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share my link' })).toBeEnabled();
});

test('a failed summary loads on retry', async () => {
  const { api } = await renderApp({
    path: '/refer',
    arrange: ({ api }) => api.refuse('getReferralSummary', 500, SERVER_ERROR),
  });
  api.respond({ getReferralSummary: buildReferralSummary() });

  await press('Try again');

  expect(screen.getByText('K7M2QX9T')).toBeOnTheScreen();
});

test('a cold start offline shows the saved link and history, with their time', async () => {
  const { restartApp, setOnline } = await renderHistory(buildFriendEntry());
  await setOnline(false);

  await restartApp('/refer');

  expect(screen.getByText(/your credit as of 2 Apr, 10:00/)).toBeOnTheScreen();
  expect(screen.getByText('K7M2QX9T')).toBeOnTheScreen();
  expect(screen.getByText('Friend ···· 0923 ordered')).toBeOnTheScreen();
});
