import { screen } from '@testing-library/react-native';

import { buildPlan, buildPlans, GLOBAL } from '@/dev/fixtures/catalog';
import { enterText, press, renderApp } from '@/test/render-app';

import * as tripComparison from './trip-comparison';

async function chooseCountries(...names: string[]) {
  await press('Add countries');
  for (const name of names) {
    await enterText('Search a country or city', name);
    await press(name, 'checkbox');
  }
  await press(/^Done/);
}

async function renderTrip(...names: string[]) {
  const app = await renderApp({ path: '/trip' });
  await chooseCountries(...names);
  return app;
}

test('asks for a second country before it compares', async () => {
  await renderTrip('Turkey');

  expect(screen.getByText('One plan or several?')).toBeOnTheScreen();
});

test('shows what separate plans cost and save beside the cheapest single plan', async () => {
  await renderTrip('Turkey', 'Greece');

  expect(screen.getByRole('button', { name: 'Global, 10 GB · 30 days, €20.00' })).toBeOnTheScreen();
  expect(screen.getByText('€16.00')).toBeOnTheScreen();
  expect(screen.getByText('Saves €4.00')).toBeOnTheScreen();
});

test('says which country a region leaves out', async () => {
  await renderTrip('Turkey', 'France');

  expect(screen.getByText('Leaves out Turkey')).toBeOnTheScreen();
});

test('says when no plan covers a country', async () => {
  await renderTrip('Japan', 'North Korea');

  expect(screen.getByText('No plan covers North Korea')).toBeOnTheScreen();
});

test('compares the rest of the trip without the country that no plan covers', async () => {
  await renderTrip('Turkey', 'Greece', 'North Korea');

  await press('Compare without it');

  expect(screen.getByText('Saves €4.00')).toBeOnTheScreen();
});

test('compares again without a removed country', async () => {
  await renderTrip('Turkey', 'Greece', 'France');

  await press('Remove Turkey');

  expect(screen.getByRole('button', { name: /^Europe, 10 GB/ })).toBeOnTheScreen();
});

test('compares for the estimated data', async () => {
  await renderTrip('Turkey', 'Greece');
  await press('How much do I need?');

  await press('Compare plans for 1.7 GB');

  expect(screen.getByRole('button', { name: /^Global, 3 GB/ })).toBeOnTheScreen();
});

test('opens Review for a single plan', async () => {
  const { api } = await renderTrip('Turkey', 'Greece');

  await press(/^Global, 10 GB/);

  expect(api.getRequests('getQuote')[0]?.body).toMatchObject({ planId: 'global-10gb-30d' });
});

test('the main button names a single plan that costs least', async () => {
  await renderTrip('Turkey', 'Austria', 'Belgium');

  expect(screen.getByRole('button', { name: 'Choose Global · €20.00' })).toBeEnabled();
});

test('opens the checklist for separate plans', async () => {
  await renderTrip('Turkey', 'Greece');

  await press('Choose 2 plans · €16.00');

  expect(screen.getByText('0 of 2 bought')).toBeOnTheScreen();
});

test('names the countries that a regional plan is for', async () => {
  await renderTrip('Austria', 'Belgium', 'Japan');

  expect(
    screen.getByRole('button', { name: 'Europe, 10 GB · 30 days, Austria, Belgium, €20.00' }),
  ).toBeOnTheScreen();
});

test('says what to do when no plan is large enough', async () => {
  await renderApp({
    path: '/trip',
    responses: { listPlans: { items: [buildPlan({ dataMB: 1000 }, GLOBAL)] } },
  });

  await chooseCountries('Austria', 'Brazil');

  expect(screen.getByText(/Choose less data or fewer days/)).toBeOnTheScreen();
});

test('keeps the trip after a restart', async () => {
  const { restartApp } = await renderTrip('Turkey', 'Greece');

  await restartApp('/trip');

  expect(screen.getByText('Saves €4.00')).toBeOnTheScreen();
});

test('disables the plans while offline', async () => {
  const { setOnline } = await renderTrip('Turkey', 'Greece');

  await setOnline(false);

  expect(screen.getByRole('button', { name: /^Global, 10 GB/ })).toBeDisabled();
});

test('loads the missing plans on a retry after an error', async () => {
  const { api } = await renderApp({
    path: '/trip',
    arrange: ({ api }) => api.refuse('listPlans', 500, { code: 'x', message: 'Sorry.' }),
  });
  await chooseCountries('Austria', 'Brazil');
  api.respond({ listPlans: { items: buildPlans(GLOBAL) } });

  await press('Try again');

  expect(screen.getByRole('button', { name: /^Global, 10 GB/ })).toBeOnTheScreen();
});

test('a refresh that changes no plan does not repeat the comparison', async () => {
  const { setOnline } = await renderTrip('Turkey', 'Greece');
  await setOnline(false);
  const compareTrip = jest.spyOn(tripComparison, 'compareTrip');

  await setOnline(true);

  expect(compareTrip).not.toHaveBeenCalled();
});
