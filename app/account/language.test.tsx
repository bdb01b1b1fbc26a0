import { screen } from '@testing-library/react-native';

import { buildUser } from '@/dev/fixtures/user';
import { advanceTime, press, renderApp } from '@/test/render-app';

async function chooseLanguage(name: string) {
  await press('Language, English');
  await press(name, 'radio');
}

test('lists each language under its own name', async () => {
  await renderApp({ path: '/account' });

  await press('Language, English');

  expect(screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel)).toEqual([
    'Same as my phone, English',
    'English',
    'Deutsch',
    'Français',
    'Español',
    'العربية',
  ]);
});

test('saves the chosen language on the user', async () => {
  const { api } = await renderApp({ path: '/account' });

  await chooseLanguage('Deutsch');

  expect(api.getRequests('updateMe').map(({ body }) => body)).toEqual([{ locale: 'de' }]);
});

test('requests the notifications again in the chosen language', async () => {
  const { api } = await renderApp({ path: '/account' });

  await chooseLanguage('Français');

  expect(api.getRequests('listNotifications').at(-1)?.headers['Accept-Language']).toBe('fr');
});

test('saves a language chosen offline once the connection returns', async () => {
  const { api, setOnline } = await renderApp({ path: '/account' });
  await setOnline(false);
  await chooseLanguage('Español');

  await setOnline(true);
  await advanceTime(15_000);

  expect(api.getRequests('updateMe').map(({ body }) => body)).toEqual([{ locale: 'es' }]);
});

test('saves nothing when the user already has the language', async () => {
  const { api } = await renderApp();

  expect(api.getRequests('updateMe')).toEqual([]);
});

test('saves the language only once when another phone keeps changing it', async () => {
  const { api, announceChange } = await renderApp({
    responses: { getMe: buildUser({ locale: 'de' }) },
  });

  api.respond({ getMe: buildUser({ locale: 'fr' }) });
  await announceChange('me');

  expect(api.getRequests('updateMe').map(({ body }) => body)).toEqual([{ locale: 'en' }]);
});
