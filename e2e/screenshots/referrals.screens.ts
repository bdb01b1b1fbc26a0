import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildCountry } from '@/dev/fixtures/catalog';
import { createId } from '@/dev/fixtures/ids';
import { buildFriendEntry, buildOrderEntry, buildReferralSummary } from '@/dev/fixtures/referrals';
import { offsetNow } from '@/dev/fixtures/time';
import { buildReturningUser } from '@/dev/fixtures/user';
import type { Responses } from '@/dev/in-memory-api';
import type { CreditHistoryItem } from '@/lib/api';

import { captureScreen } from './capture-screen';

const path = '/refer';
const linkPath = '/r/H4RW8NZC';
const serverError = { code: 'internal_error', message: 'Something went wrong on our side.' };

function buildHistory(...entries: CreditHistoryItem[]) {
  const items = entries.map((entry, index) => ({
    ...entry,
    id: createId(500 + index),
    createdAt: offsetNow({ days: -1 - index * 6 }),
  }));
  return { items, nextCursor: null };
}

const content: Responses = {
  getMe: buildReturningUser(),
  getReferralSummary: buildReferralSummary({
    spendableCents: 600,
    joinedCount: 4,
    orderedCount: 3,
  }),
  listCreditHistory: buildHistory(
    buildFriendEntry({ kind: 'waiting', friendPhoneSuffix: '4471' }),
    buildFriendEntry(),
    buildOrderEntry(),
    buildFriendEntry({ friendPhoneSuffix: '1180' }),
    buildFriendEntry({ friendPhoneSuffix: '7754' }),
  ),
};

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

function waitForSheet({ page }: { page: Page }) {
  return page.getByRole('dialog').waitFor();
}

async function enterInviteCode(page: Page, t: TFunction, text: string) {
  await pressButton(page, t('referrals.code.open'));
  await page.getByLabel(t('referrals.code.label')).fill(text);
  await pressButton(page, t('referrals.code.save'));
}

captureScreen('referrals/content', { path, responses: content });

captureScreen('referrals/history', {
  path,
  responses: content,
  act: ({ page }) => page.getByText('7754').evaluate((row) => row.scrollIntoView()),
});

captureScreen('referrals/empty', { path });

captureScreen('referrals/loading', { path, arrange: (api) => api.delay('getReferralSummary') });

captureScreen('referrals/error', {
  path,
  arrange: (api) => api.refuse('getReferralSummary', 500, serverError),
});

captureScreen('referrals/history-error', {
  path,
  responses: content,
  arrange: (api) => api.refuse('listCreditHistory', 500, serverError),
});

captureScreen('referrals/offline', {
  path,
  responses: content,
  configureDevice: ({ network }) => network.setType('none'),
});

captureScreen('referrals/owed', {
  path,
  responses: {
    getMe: buildReturningUser(),
    getReferralSummary: buildReferralSummary({
      owedCents: 300,
      joinedCount: 128,
      orderedCount: 96,
    }),
    listCreditHistory: buildHistory(
      buildFriendEntry({ kind: 'reversed', amountCents: -300 }),
      buildOrderEntry({ kind: 'refunded', amountCents: 12_300, destination: buildCountry('VC') }),
      buildOrderEntry({ kind: 'released', amountCents: 300 }),
      buildFriendEntry({ friendPhoneSuffix: null }),
    ),
  },
});

captureScreen('referrals/qr-code', {
  path,
  responses: content,
  act: ({ page, t }) => pressButton(page, t('referrals.share.showQr')),
});

captureScreen('referrals/steps', {
  path,
  responses: content,
  act: ({ page, t }) => pressButton(page, t('referrals.steps.title')),
});

captureScreen('referrals/sign-in-with-code', { path: linkPath, isSignedIn: false });

captureScreen('referrals/code-form', {
  path,
  act: ({ page, t }) => pressButton(page, t('referrals.code.open')),
});

captureScreen('referrals/malformed-code', {
  path: '/sign-in',
  isSignedIn: false,
  act: ({ page, t }) => enterInviteCode(page, t, 'H4RW0'),
});

captureScreen('referrals/applied', {
  path: linkPath,
  responses: { applyReferralCode: { result: 'applied' } },
  act: waitForSheet,
});

captureScreen('referrals/unknown-code', {
  path: linkPath,
  responses: { applyReferralCode: { result: 'unknown' } },
  act: waitForSheet,
});

captureScreen('referrals/already-ordered', {
  path: linkPath,
  responses: { getMe: buildReturningUser(), applyReferralCode: { result: 'alreadyOrdered' } },
  act: waitForSheet,
});
