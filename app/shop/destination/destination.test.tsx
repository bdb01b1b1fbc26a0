import { screen } from '@testing-library/react-native';

import { buildPlan, buildPlans } from '@/dev/fixtures/catalog';
import { enterText, press, renderApp } from '@/test/render-app';

function renderJapan(plans = buildPlans()) {
  return renderApp({ path: '/destinations/jp', responses: { listPlans: { items: plans } } });
}

describe('plans', () => {
  test('a plan states its terms, price per GB and networks', async () => {
    await renderJapan();

    expect(screen.getByRole('radio', { name: /^3 GB/ })).toHaveAccessibleName(
      '3 GB, 15 days, €8.00, €2.67 / GB, Hotspot, Top-up, SoftBank 5G · KDDI 5G',
    );
  });

  test('a plan says when it allows no top-up', async () => {
    await renderJapan([buildPlan({ topUpAllowed: false })]);

    expect(screen.getByText('No top-up')).toBeOnTheScreen();
  });

  test('the plan with the lowest price per GB is marked as the best value', async () => {
    await renderJapan();

    expect(screen.getByRole('radio', { name: /Best value/ })).toHaveAccessibleName(/^20 GB/);
  });

  test('Continue opens Review for the selected plan', async () => {
    const { api } = await renderJapan();
    await press(/^10 GB/, 'radio');

    await press('Continue · €20.00');

    expect(api.getRequests('getQuote')[0]?.body).toMatchObject({ planId: 'jp-10gb-30d' });
  });

  test('advises installing before the trip where downloads can be blocked', async () => {
    await renderApp({ path: '/destinations/tr' });

    expect(screen.getByText('Install before you leave')).toBeOnTheScreen();
  });

  test('leads back to the Shop when the destination has no plans', async () => {
    await renderJapan([]);

    await press('Browse all destinations');

    expect(screen.getByRole('heading', { name: 'Where to next?' })).toBeOnTheScreen();
  });

  test("shows the server's message for an unknown destination", async () => {
    const error = { code: 'destination_not_found', message: "We don't have plans for it." };
    await renderApp({
      path: '/destinations/atlantis',
      arrange: ({ api }) => api.refuse('listPlans', 404, error),
    });

    expect(screen.getByText("We don't have plans for it.")).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('acceptance 9: buying is disabled with a banner, and the saved plans show', async () => {
    const { restartApp, setOnline } = await renderJapan();
    await setOnline(false);

    await restartApp('/destinations/jp');

    expect(screen.getAllByRole('radio')).toHaveLength(4);
    expect(screen.getByRole('button', { name: 'Continue · €4.00' })).toBeDisabled();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test('Continue is enabled again when the connection returns', async () => {
    const { setOnline } = await renderJapan();
    await setOnline(false);

    await setOnline(true);

    expect(screen.getByRole('button', { name: 'Continue · €4.00' })).toBeEnabled();
  });
});

describe('coverage', () => {
  async function searchEuropeCoverage(query: string) {
    await renderApp({ path: '/destinations/europe' });
    await press(/Works in 27 countries/);
    await enterText('Search a country', query);
  }

  test('shows the networks of a covered country', async () => {
    await searchEuropeCoverage('uk');

    expect(screen.getByText('EE 5G · Three 5G')).toBeOnTheScreen();
  });

  test('says when a country is not covered', async () => {
    await searchEuropeCoverage('Turkey');

    expect(screen.getByText("This plan doesn't cover “Turkey”.")).toBeOnTheScreen();
  });
});

describe('How much do I need?', () => {
  test('shows the estimate with its assumptions', async () => {
    await renderJapan();
    await press('How much do I need?');

    await press('Video, 1 hour a day in standard quality · 700 MB', 'checkbox');

    expect(screen.getByText('About 7.6 GB')).toBeOnTheScreen();
    expect(screen.getByText(/50 MB a day for messages and 20% to spare/)).toBeOnTheScreen();
  });

  test('selects the cheapest plan that fits', async () => {
    await renderJapan();
    await press('How much do I need?');

    await press('Choose 3 GB, 15 days · €8.00');

    expect(screen.getByRole('radio', { name: /^3 GB/ })).toBeChecked();
  });

  test('says when no plan is big enough', async () => {
    await renderJapan([buildPlan({ dataMB: 1000 })]);

    await press('How much do I need?');

    expect(screen.getByText('No single plan is big enough')).toBeOnTheScreen();
  });

  test('says when no plan lasts long enough', async () => {
    await renderJapan([buildPlan({ validityDays: 7 })]);
    await press('How much do I need?');

    await press('Trip length: more');

    expect(screen.getByText(/lasts long enough/)).toBeOnTheScreen();
  });
});
