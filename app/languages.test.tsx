import { screen } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';

import { buildPlan } from '@/dev/fixtures/catalog';
import { press, renderApp } from '@/test/render-app';

function setPhoneLanguages(...languageCodes: string[]) {
  const locales = languageCodes.map((languageCode) => ({ languageCode, regionCode: 'DE' }));
  jest.mocked(getLocales).mockReturnValue(locales as [Locale]);
}

async function renderAccount() {
  const setRightToLeft = jest.fn();
  const app = await renderApp({
    path: '/account',
    arrange: ({ device }) => {
      device.layoutDirection = { setRightToLeft };
    },
  });
  return { ...app, setRightToLeft };
}

async function renderPlan(overrides: Parameters<typeof buildPlan>[0]) {
  await renderApp({
    path: '/destinations/jp',
    responses: { listPlans: { items: [buildPlan(overrides)] } },
  });
}

beforeEach(() => setPhoneLanguages('en'));

describe("the phone's language", () => {
  test.each([
    ['de', 'Sprache, Deutsch'],
    ['fr', 'Langue, Français'],
    ['es', 'Idioma, Español'],
    ['ar', 'اللغة, العربية'],
  ])('is used when it is %s', async (language, expectedName) => {
    setPhoneLanguages(language);

    await renderAccount();

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test('falls back to the next one that the app speaks', async () => {
    setPhoneLanguages('ja', 'es');

    await renderAccount();

    expect(screen.getByRole('button', { name: 'Idioma, Español' })).toBeOnTheScreen();
  });

  test('falls back to English when the app speaks none', async () => {
    setPhoneLanguages('ja');

    await renderAccount();

    expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
  });

  test('is overridden by a chosen language, also after a restart', async () => {
    const { restartApp } = await renderAccount();
    await press('Language, English');
    await press('Español', 'radio');

    await restartApp('/account');

    expect(screen.getByRole('button', { name: 'Idioma, Español' })).toBeOnTheScreen();
  });

  test('is the Accept-Language of every request, from the first one', async () => {
    setPhoneLanguages('ar');

    const { api } = await renderAccount();

    const requests = [...api.getRequests('getMe'), ...api.getRequests('listEsims')];
    expect(new Set(requests.map(({ headers }) => headers['Accept-Language']))).toEqual(
      new Set(['ar']),
    );
  });
});

describe('the layout direction', () => {
  test('is right to left on an Arabic phone', async () => {
    setPhoneLanguages('ar');

    const { setRightToLeft } = await renderAccount();

    expect(setRightToLeft.mock.calls).toEqual([[true]]);
  });

  test('becomes right to left when Arabic is chosen', async () => {
    const { setRightToLeft } = await renderAccount();

    await press('Language, English');
    await press('العربية', 'radio');

    expect(setRightToLeft.mock.calls).toEqual([[false], [true]]);
  });

  test('stays left to right after a restart when English is chosen on an Arabic phone', async () => {
    setPhoneLanguages('ar');
    const { restartApp, setRightToLeft } = await renderAccount();
    await press('اللغة, العربية');
    await press('English', 'radio');

    await restartApp();

    expect(setRightToLeft.mock.calls).toEqual([[true], [false], [false]]);
  });
});

describe('a plan', () => {
  test.each([
    ['de', 1, '1 Tag'],
    ['de', 30, '30 Tage'],
    ['ar', 1, 'يوم واحد'],
    ['ar', 2, 'يومان'],
    ['ar', 7, '\u200f7 أيام'],
    ['ar', 30, '\u200f30 يومًا'],
    ['ar', 100, '\u200f100 يوم'],
  ])('in %s with a validity of %i shows "%s"', async (language, validityDays, expectedText) => {
    setPhoneLanguages(language);

    await renderPlan({ validityDays });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('has a decimal comma and a trailing euro sign in German', async () => {
    setPhoneLanguages('de');

    await renderPlan({ priceCents: 1850 });

    expect(screen.getByText('18,50 €')).toBeOnTheScreen();
  });

  test('has a left-to-right price with Western digits in Arabic', async () => {
    setPhoneLanguages('ar');

    await renderPlan({ priceCents: 1850 });

    expect(screen.getByText('\u2066€18.50\u2069')).toBeOnTheScreen();
  });
});
