import { act, screen } from '@testing-library/react-native';

import { buildCompanion } from '@/dev/fixtures/companions';
import { COMPANION_ID, ESIM_ID, ORDER_ID } from '@/dev/fixtures/ids';
import { flushUpdates, press, renderApp } from '@/test/render-app';

const NOTICE = 'Choose a plan to add to your eSIM.';

function renderShopForEsim() {
  return renderApp({ path: `/shop?esimId=${ESIM_ID}` });
}

function renderShopForCompanion() {
  return renderApp({
    path: `/shop?assigneeId=${COMPANION_ID}`,
    responses: { listCompanions: { items: [buildCompanion()] } },
  });
}

async function continueWithGreece() {
  await press(/^Greece/);
  await press(/^Continue/);
}

test('Review gets the eSIM that the Shop was opened for', async () => {
  const { api } = await renderShopForEsim();

  await continueWithGreece();

  expect(api.getRequests('getQuote')[0]?.body).toMatchObject({ esimId: ESIM_ID });
});

test('says which companion the Shop was opened for', async () => {
  await renderShopForCompanion();

  expect(screen.getByText('Buying for Mia')).toBeOnTheScreen();
});

test('Review gets the companion that the Shop was opened for', async () => {
  const { api } = await renderShopForCompanion();

  await continueWithGreece();

  expect(api.getRequests('getQuote')[0]?.body).toMatchObject({ assigneeId: COMPANION_ID });
});

test('the eSIM is kept while the traveller compares destinations', async () => {
  await renderShopForEsim();
  await press(/^France/);

  await press('Back');

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('the eSIM is cleared after a change of tabs', async () => {
  const { api } = await renderShopForEsim();
  await press('Account', 'tab');
  await press('Shop', 'tab');

  await continueWithGreece();

  expect(api.getRequests('getQuote')[0]?.body).not.toMatchObject({ esimId: ESIM_ID });
});

test('the eSIM is cleared once a payment starts', async () => {
  const { device } = await renderShopForEsim();

  act(() => device.links.receiveUrl(`landfall://payments/${ORDER_ID}`));
  await flushUpdates();

  expect(screen.queryByText(NOTICE, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
