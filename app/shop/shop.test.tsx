import { act, screen } from '@testing-library/react-native';
import { BackHandler, RefreshControl } from 'react-native';

import { buildCountry, JAPAN } from '@/dev/fixtures/catalog';
import { createDefaultResponses } from '@/dev/fixtures/default-responses';
import { buildReturningUser } from '@/dev/fixtures/user';
import type { GetConfigApiResponse } from '@/lib/api';
import { advanceTime, enterText, flushUpdates, press, renderApp } from '@/test/render-app';

const SEARCH_LABEL = 'Search a country or region';

function listRowNames(): string[] {
  return screen
    .getAllByRole('button', { name: /, from €/ })
    .map((row) => String(row.props.accessibilityLabel).split(',')[0] ?? '');
}

describe('browsing', () => {
  test('shows a destination with its plan count and lowest price', async () => {
    await renderApp();

    expect(
      screen.getByRole('button', { name: 'Greece, 4 plans · 5G, from €4.00' }),
    ).toBeOnTheScreen();
  });

  test('lists the featured countries by rank, then all countries by name', async () => {
    const items = [
      buildCountry('ZA', { featuredRank: 2 }),
      buildCountry('AL'),
      buildCountry('AX'),
      buildCountry('TR', { featuredRank: 1 }),
    ];
    await renderApp({ responses: { listDestinations: { items } } });

    expect(listRowNames()).toEqual([
      ...['Turkey', 'South Africa'],
      ...['Åland Islands', 'Albania', 'South Africa', 'Turkey'],
    ]);
  });

  test.each([
    ['Regional', ['Balkans', 'Europe']],
    ['Global', ['Global']],
  ])('lists only the destinations of the %s segment', async (segment, expectedNames) => {
    await renderApp();

    await press(segment, 'tab');

    expect(listRowNames().sort()).toEqual(expectedNames);
  });

  test('opens a destination with the plans that were prefetched for its row', async () => {
    const { api } = await renderApp({ responses: { listDestinations: { items: [JAPAN] } } });
    await advanceTime(1000);
    await press('Regional', 'tab');
    await enterText(SEARCH_LABEL, 'japan');
    api.delay('listPlans');

    await press(/^Japan/);

    expect(screen.getByRole('radio', { name: /^10 GB/ })).toBeOnTheScreen();
  });

  test('pulling down loads the current prices', async () => {
    const { api } = await renderApp();
    api.respond({ listDestinations: { items: [buildCountry('GR', { lowestPriceCents: 550 })] } });

    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await flushUpdates();

    expect(screen.getByRole('button', { name: /^Greece.*€5.50/ })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows a skeleton while the catalog loads', async () => {
    await renderApp({ arrange: ({ api }) => api.delay('listDestinations') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads the catalog on a retry after an error', async () => {
    const { api } = await renderApp({
      arrange: ({ api }) => api.refuse('listDestinations', 500, { code: 'x', message: 'Sorry.' }),
    });
    api.respond({ listDestinations: { items: [buildCountry('GR')] } });

    await press('Try again');

    expect(listRowNames()).toEqual(['Greece']);
  });

  test('says when the catalog is empty', async () => {
    await renderApp({ responses: { listDestinations: { items: [] } } });

    expect(screen.getByText('No plans here right now')).toBeOnTheScreen();
  });

  test('searches the saved catalog after a start without a connection', async () => {
    const { restartApp, setOnline } = await renderApp();
    await setOnline(false);
    await restartApp();

    await enterText(SEARCH_LABEL, 'holland');

    expect(listRowNames()[0]).toBe('Netherlands');
  });
});

describe('first-order banner', () => {
  test('shows the percentage that the server sets', async () => {
    const config = createDefaultResponses().getConfig as GetConfigApiResponse;
    await renderApp({ responses: { getConfig: { ...config, firstOrderDiscountPercent: 15 } } });

    expect(screen.getByText('15%')).toBeOnTheScreen();
  });

  test('is hidden after the first order', async () => {
    await renderApp({ responses: { getMe: buildReturningUser() } });

    expect(screen.queryByText('off your first order')).not.toBeOnTheScreen();
  });

  test('shows from the saved copy before the server answers', async () => {
    const { api, restartApp } = await renderApp();
    api.delay('getMe');
    api.delay('getConfig');

    await restartApp();

    expect(screen.getByText('off your first order')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('lists a country with the regional and global plans that include it', async () => {
    await renderApp();

    await enterText(SEARCH_LABEL, 'greece');

    expect(screen.getByText('Plans that include Greece')).toBeOnTheScreen();
    expect(listRowNames().sort()).toEqual(['Balkans', 'Europe', 'Global', 'Greece']);
  });

  test('finds a country while another segment is selected', async () => {
    await renderApp();
    await press('Global', 'tab');

    await enterText(SEARCH_LABEL, 'dubai');

    expect(screen.getByRole('button', { name: /^United Arab Emirates/ })).toBeOnTheScreen();
  });

  test('says that no plan covers a known country', async () => {
    await renderApp();

    await enterText(SEARCH_LABEL, 'north korea');

    expect(screen.getByText('No plans for North Korea')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderApp();

    await enterText(SEARCH_LABEL, 'narnia');

    expect(screen.getByText('Nothing for “narnia”')).toBeOnTheScreen();
  });

  test('leads from a search for two countries to their comparison', async () => {
    await renderApp();
    await enterText(SEARCH_LABEL, 'Turkey and Greece');

    await press('Compare plans');

    expect(screen.getByRole('button', { name: 'Choose 2 plans · €16.00' })).toBeOnTheScreen();
  });

  test('starts a trip with the country that was searched for', async () => {
    await renderApp();
    await enterText(SEARCH_LABEL, 'Turkey');

    await press('Several countries?');

    expect(screen.getByRole('button', { name: 'Remove Turkey' })).toBeOnTheScreen();
  });

  test("Android's back button clears the search", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await enterText(SEARCH_LABEL, 'Turkey');
    const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

    act(() => void handleBackPress());

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  test('leads from a search without a match back to all destinations', async () => {
    await renderApp();
    await enterText(SEARCH_LABEL, 'narnia');

    await press('Browse all destinations');

    expect(screen.getByRole('button', { name: /^Greece/ })).toBeOnTheScreen();
  });

  test('a keystroke does not render the rows that stay in the results again', async () => {
    // React gives an element a new props object each time that its parent renders.
    const getRowProps = () => screen.getByRole('button', { name: /^United Kingdom/ }).props;
    await renderApp();
    await enterText(SEARCH_LABEL, 'united');
    const propsBeforeKeystroke = getRowProps();
    expect(listRowNames()).toContain('United Arab Emirates');

    await enterText(SEARCH_LABEL, 'united k');

    expect(listRowNames()).not.toContain('United Arab Emirates');
    expect(getRowProps()).toBe(propsBeforeKeystroke);
  });
});
