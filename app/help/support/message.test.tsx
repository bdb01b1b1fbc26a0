import { screen } from '@testing-library/react-native';

import { SAMPLE_IMAGE } from '@/dev/device/fake-image-picker';
import type { InMemoryApi } from '@/dev/in-memory-api';
import { enterText, press, renderApp } from '@/test/render-app';

const FORM_PATH = '/support/message';

function renderForm({ query = '', isSignedIn = true } = {}) {
  return renderApp({
    path: FORM_PATH + query,
    isSignedIn,
    responses: { createSupportRequest: { reference: '7F3A91C2' } },
  });
}

async function fillForm() {
  await enterText('Your e-mail address', ' mia@example.com ');
  await enterText('Your message', 'No signal in Tokyo.');
}

function getSentFields(api: InMemoryApi) {
  const formData = api.getRequests('createSupportRequest').at(-1)?.body as FormData;
  return Object.fromEntries(formData.entries());
}

test('sends the address, the message, the order and the device as form fields', async () => {
  const { api } = await renderForm({ query: '?orderId=order-1' });

  await fillForm();
  await press('Send message');

  expect(getSentFields(api)).toEqual({
    replyAddress: 'mia@example.com',
    message: 'No signal in Tokyo.',
    orderId: 'order-1',
    device: expect.stringMatching(/iPhone.*, Landfall \d/),
  });
});

test('confirms the message with its reference, also before sign-in', async () => {
  await renderForm({ isSignedIn: false });

  await fillForm();
  await press('Send message');

  expect(
    screen.getByText("We'll reply to mia@example.com. Your reference is 7F3A91C2."),
  ).toBeOnTheScreen();
});

test('names each missing field and sends nothing', async () => {
  const { api } = await renderForm();

  await press('Send message');

  expect(screen.getByText('Enter your e-mail address, so we can reply.')).toBeOnTheScreen();
  expect(screen.getByText('Tell us how we can help.')).toBeOnTheScreen();
  expect(api.getRequests('createSupportRequest')).toEqual([]);
});

test('attaches the chosen screenshot', async () => {
  const { api } = await renderForm();

  await fillForm();
  await press(/^Add a screenshot/);
  await press('Send message');

  expect(getSentFields(api).screenshot).toMatchObject({ type: 'image/png' });
});

test('sends no screenshot after it was removed', async () => {
  const { api } = await renderForm();

  await fillForm();
  await press(/^Add a screenshot/);
  await press('Remove the screenshot');
  await press('Send message');

  expect(getSentFields(api)).not.toHaveProperty('screenshot');
});

test.each([
  [{ mimeType: 'image/gif' }, /Choose a PNG, JPEG, WebP or HEIC picture/],
  [{ byteCount: 12_000_000 }, /Choose one of 10 MB or less/],
])('refuses a picture with %j', async (overrides, expected) => {
  const { device } = await renderForm();
  device.imagePicker.nextImage = { ...SAMPLE_IMAGE, ...overrides };

  await press(/^Add a screenshot/);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(screen.queryByText('Screenshot added')).toBeNull();
});

test('asks again for a screenshot whose file the system has cleared', async () => {
  const { api, device } = await renderForm();
  await fillForm();
  await press(/^Add a screenshot/);
  device.imagePicker.deleteImage(SAMPLE_IMAGE);

  await press('Send message');

  expect(screen.getByRole('alert')).toHaveTextContent(/no longer has that screenshot/);
  expect(api.getRequests('createSupportRequest')).toEqual([]);
});

test('keeps the message and shows the cause after a refusal', async () => {
  const { api } = await renderForm();
  api.refuse('createSupportRequest', 429, { code: 'rate_limited', message: 'Please wait.' });

  await fillForm();
  await press('Send message');

  expect(screen.getByRole('alert')).toHaveTextContent('Please wait.');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('No signal in Tokyo.');
});

test.each([true, false])(
  'sends the whole draft after a restart when isSignedIn is %s',
  async (isSignedIn) => {
    const { api, restartApp } = await renderForm({ query: '?orderId=order-1', isSignedIn });
    await fillForm();
    await press(/^Add a screenshot/);

    await restartApp(FORM_PATH);
    await press('Send message');

    expect(getSentFields(api)).toMatchObject({
      message: 'No signal in Tokyo.',
      orderId: 'order-1',
      screenshot: { type: 'image/png' },
    });
  },
);

test('starts the next message with only the reply address', async () => {
  const { restartApp } = await renderForm({ query: '?orderId=order-1' });
  await fillForm();
  await press('Send message');

  await restartApp(FORM_PATH);

  expect(screen.getByLabelText('Your e-mail address')).toHaveDisplayValue('mia@example.com');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
  expect(screen.queryByText('order-1')).toBeNull();
});

test('deletes the copy of the screenshot once it is sent', async () => {
  const { device } = await renderForm();

  await fillForm();
  await press(/^Add a screenshot/);
  await press('Send message');

  expect([...device.imagePicker.deletedUris]).toEqual([SAMPLE_IMAGE.uri]);
});
