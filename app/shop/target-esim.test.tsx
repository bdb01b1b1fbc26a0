import { act, screen } from '@testing-library/react-native';

import { ESIM_ID, ORDER_ID } from '@/dev/fixtures/ids';
import { flushUpdates, press, renderApp } from '@/test/render-app';

const NOTICE = 'Choose a plan to add to your eSIM.';

function renderShopForEsim() {
  return renderApp({ path: `/shop?esimId=${ESIM_ID}` });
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
