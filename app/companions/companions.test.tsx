import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildCompanion, buildWaitingCompanion } from '@/dev/fixtures/companions';
import { COMPANION_ID } from '@/dev/fixtures/ids';
import { buildDeliveredOrder } from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';
import type { CompanionResponse } from '@/lib/api';
import { enterText, press, renderApp } from '@/test/render-app';

const REVIEW_PATH = '/review/jp/jp-10gb-30d';

function renderDetail(companion: CompanionResponse) {
  return renderApp({
    path: `/companions/${COMPANION_ID}`,
    responses: {
      listCompanions: { items: [companion] },
      updateCompanion: companion,
      deleteCompanion: null,
    },
  });
}

async function submitForm(name: string, phone: string) {
  await enterText('Name', name);
  await enterText('Their mobile number', phone);
  await press('Save');
}

async function payForCompanion() {
  const order = buildDeliveredOrder({ assigneeId: COMPANION_ID, assigneeName: 'Mia' });
  const app = await renderApp({
    path: REVIEW_PATH,
    responses: {
      listCompanions: { items: [buildWaitingCompanion()] },
      createOrder: order,
      getOrder: order,
    },
  });
  await press('Mia', 'radio');
  await press('Pay €18.00');
  return app;
}

test('an added companion appears in the list', async () => {
  const { api } = await renderApp({ path: '/companions' });
  await press('Add a companion');
  api.respond({ createCompanion: buildCompanion(), listCompanions: { items: [buildCompanion()] } });

  await submitForm('Mia', '+44 7400 123456');

  expect(api.getRequests('createCompanion')[0]?.body).toEqual({
    name: 'Mia',
    phone: '+447400123456',
  });
  expect(screen.getByRole('button', { name: 'Mia, No plan' })).toBeOnTheScreen();
});

test.each([
  ['  ', '15123456780', 'Enter their name.'],
  ['Mia', '', 'Enter their mobile number.'],
])('the name "%s" with the number "%s" is answered with: %s', async (name, phone, expected) => {
  await renderApp({ path: '/companions' });
  await press('Add a companion');

  await submitForm(name, phone);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test("the name field's Next key focuses the number", async () => {
  await renderApp({ path: '/companions' });
  await press('Add a companion');
  const focus = jest.spyOn(TextInput.prototype, 'focus');

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(focus.mock.contexts).toMatchObject([{ props: { 'aria-label': 'Their mobile number' } }]);
});

test('an empty form shows the errors of both fields', async () => {
  await renderApp({ path: '/companions' });
  await press('Add a companion');

  await press('Save');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

async function submitRefusedNumber() {
  const { api } = await renderApp({ path: '/companions' });
  api.refuse('createCompanion', 400, {
    code: 'companion_phone_is_own',
    message: "That's your own number.",
  });
  await press('Add a companion');
  await submitForm('Mia', '15123456789');
}

test("a refused number shows the server's message", async () => {
  await submitRefusedNumber();

  expect(screen.getByRole('alert')).toHaveTextContent("That's your own number.");
});

test('a refused number keeps the name', async () => {
  await submitRefusedNumber();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
});

test('a companion added on Review becomes the assignee of the same plan', async () => {
  const { api } = await renderApp({ path: REVIEW_PATH });
  await press('Companion');
  api.respond({ createCompanion: buildCompanion(), listCompanions: { items: [buildCompanion()] } });

  await submitForm('Mia', '+447400123456');

  expect(api.getRequests('getQuote').at(-1)?.body).toMatchObject({
    planId: 'jp-10gb-30d',
    assigneeId: COMPANION_ID,
  });
});

test('after paying for a companion, the claim link can be shared', async () => {
  const { device } = await payForCompanion();

  await press('Share the link');

  expect(device.shareSheet.sharedTexts).toEqual([
    expect.stringContaining('https://landfall.example/claim/token-1'),
  ]);
});

test('after paying for a companion, buying the same again opens the checklist with them on it', async () => {
  await payForCompanion();

  await press(/^Buy the same for someone else/);

  expect(screen.getByRole('checkbox', { name: 'Mia', checked: true })).toBeOnTheScreen();
});

test('a waiting claim shows when its link expires', async () => {
  await renderDetail(buildWaitingCompanion());

  expect(screen.getByText(/The link works until 30 Apr/)).toBeOnTheScreen();
});

test('an expired link is replaced and shared in one press', async () => {
  const { api, device } = await renderDetail(
    buildWaitingCompanion({
      claimStatus: 'expired',
      claimUrl: null,
      claimExpiresAt: offsetNow({ days: -1 }),
    }),
  );
  const claimUrl = 'https://landfall.example/claim/token-2';
  api.respond({ reissueClaimLink: buildWaitingCompanion({ claimUrl }) });

  await press('Send a new link');

  expect(device.shareSheet.sharedTexts).toEqual([expect.stringContaining(claimUrl)]);
});

test('a valid link is not replaced before the confirmation', async () => {
  const { api } = await renderDetail(buildWaitingCompanion());

  await press('Replace the link');

  expect(api.getRequests('reissueClaimLink')).toHaveLength(0);
});

test('a confirmed replacement shares the new link', async () => {
  const { api, device } = await renderDetail(buildWaitingCompanion());
  const claimUrl = 'https://landfall.example/claim/token-2';
  api.respond({ reissueClaimLink: buildWaitingCompanion({ claimUrl }) });
  await press('Replace the link');

  await press('Send a new link');

  expect(device.shareSheet.sharedTexts).toEqual([expect.stringContaining(claimUrl)]);
});

test('buying a plan opens the shop for the companion', async () => {
  await renderDetail(buildCompanion());

  await press('Buy them a plan');

  expect(screen.getByText('Buying for Mia')).toBeOnTheScreen();
});

test('editing only the name keeps the number', async () => {
  const { api } = await renderDetail(buildCompanion());
  await press('Edit companion');

  await enterText('Name', 'ميا');
  await press('Save');

  expect(api.getRequests('updateCompanion')[0]?.body).toEqual({
    name: 'ميا',
    phone: '+447400123456',
  });
});

test('deleting sends no request before the confirmation', async () => {
  const { api } = await renderDetail(buildCompanion());

  await press('Delete companion');

  expect(api.getRequests('deleteCompanion')).toHaveLength(0);
});

test('a confirmed deletion is sent', async () => {
  const { api } = await renderDetail(buildCompanion());
  await press('Delete companion');

  await press('Delete');

  expect(api.getRequests('deleteCompanion')).toHaveLength(1);
});

test('a companion with an unclaimed plan cannot be deleted', async () => {
  await renderDetail(buildWaitingCompanion());

  await press('Delete companion');

  expect(screen.getByText(/Ask them to open the link, or refund the plan/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});

test('a blocked deletion leads to the order that can be refunded', async () => {
  const { api } = await renderDetail(buildWaitingCompanion());
  api.respond({ getOrder: buildDeliveredOrder() });
  await press('Delete companion');

  await press('Go to the order');

  expect(screen.getByRole('button', { name: 'Request refund' })).toBeOnTheScreen();
});
