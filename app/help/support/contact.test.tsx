import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@/test/render-app';

test('opens the configured chat with the ICCID filled in', async () => {
  const { device } = await renderApp({ path: '/support?iccid=893000000000034143' });

  await press(/^Chat with us/);

  expect(device.links.openedUrls).toEqual([
    expect.stringMatching(
      /^https:\/\/chat\.landfall\.example\/support\?text=.*893000000000034143$/,
    ),
  ]);
});

test('opens a mail to the configured address with the order filled in', async () => {
  const { device } = await renderApp({ path: '/support?orderId=order-1' });

  await press(/^Use my mail app/);

  expect(device.links.openedUrls).toEqual([
    expect.stringMatching(/^mailto:support@landfall\.example\?.*Order%3A%20order-1/),
  ]);
});

test('suggests the form when the phone has no mail app', async () => {
  const { device } = await renderApp({ path: '/support' });
  device.links.openUrl = () => Promise.reject(new Error('No app handles the URL.'));

  await press(/^Use my mail app/);

  expect(screen.getByText(/couldn't open a mail app/)).toBeOnTheScreen();
});

test('opens the saved chat link while the server is unreachable', async () => {
  const { api, device, restartApp } = await renderApp({ isSignedIn: false });
  api.setReachable(false);
  await restartApp('/support');

  await press(/^Chat with us/);

  expect(device.links.openedUrls).toHaveLength(1);
});

test('passes the order on to the form', async () => {
  await renderApp({ path: '/support?orderId=order-1' });

  await press(/^Write to us here/);

  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
  expect(screen.getByText('order-1')).toBeOnTheScreen();
});
