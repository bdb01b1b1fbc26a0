import { screen } from '@testing-library/react-native';

import { buildReturningUser } from '@/dev/fixtures/user';
import type { Responses } from '@/dev/in-memory-api';
import { enterText, press, renderApp } from '@/test/render-app';

const REVIEW_PATH = '/review/jp/jp-10gb-30d';

function renderReview(responses: Responses) {
  return renderApp({ path: REVIEW_PATH, responses });
}

async function applyCode(text: string) {
  await press('I have an invite code');
  await enterText('Invite code or link', text);
  await press('Apply code');
}

test('a code typed on Review is applied', async () => {
  const { api } = await renderReview({ applyReferralCode: { result: 'applied' } });

  await applyCode('h4rw 8nzc');

  expect(api.getRequests('applyReferralCode')).toMatchObject([{ body: { code: 'H4RW8NZC' } }]);
  expect(screen.getByRole('heading', { name: 'Invitation applied' })).toBeOnTheScreen();
});

test('a refused code stays in the field, with the reason', async () => {
  await renderReview({ applyReferralCode: { result: 'own' } });

  await applyCode('K7M2QX9T');

  expect(screen.getByRole('alert')).toHaveTextContent(/your own invite code/);
  expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue('K7M2QX9T');
});

test("Review warns of a link's code that the server has not answered", async () => {
  const { restartApp } = await renderApp({
    path: '/r/H4RW8NZC',
    arrange: ({ api }) => api.refuse('applyReferralCode', 503, { code: 'busy', message: 'Busy' }),
  });

  await restartApp(REVIEW_PATH);

  expect(screen.getByText(/Invite code H4RW8NZC isn't applied yet/)).toBeOnTheScreen();
});

test('no code is asked of a user who has ordered', async () => {
  await renderReview({ getMe: buildReturningUser() });

  expect(screen.getByRole('heading', { name: 'Review order' })).toBeOnTheScreen();
  expect(screen.queryByText('I have an invite code')).not.toBeOnTheScreen();
});
