import { screen } from '@testing-library/react-native';

import { enterText, press, renderApp } from '@/test/render-app';

function renderHelpOffline(path = '/help') {
  return renderApp({ path, isSignedIn: false, arrange: ({ api }) => api.setReachable(false) });
}

test('opens an article offline and before sign-in', async () => {
  await renderHelpOffline();

  await press('Getting a refund');

  expect(screen.getByRole('heading', { name: 'What comes back' })).toBeOnTheScreen();
});

test('shows only the articles that match a search', async () => {
  await renderHelpOffline();

  await enterText('Search help', 'Tethering');

  expect(screen.getByRole('button', { name: /^Hotspot and speed/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Getting a refund/ })).toBeNull();
});

test('leads to support when no article matches', async () => {
  await renderHelpOffline();

  await enterText('Search help', 'xylophone');
  await press('Contact support');

  expect(screen.getByRole('button', { name: /^Write to us here/ })).toBeOnTheScreen();
});

test('returns from a related article to the first one', async () => {
  await renderHelpOffline('/help/refunds');

  await press('Prices and paying');
  await press('Back');

  expect(screen.getByRole('heading', { name: 'Getting a refund' })).toBeOnTheScreen();
});

test('opens the compatibility check before sign-in', async () => {
  await renderHelpOffline();

  await press(/^Will it work on my phone/);

  expect(screen.getByRole('button', { name: 'Got it' })).toBeOnTheScreen();
});

test('offers the article list for a link to an unknown article', async () => {
  await renderHelpOffline('/help/unknown');

  await press('See all articles');

  expect(screen.getByRole('heading', { name: 'How can we help?' })).toBeOnTheScreen();
});
