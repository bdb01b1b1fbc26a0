import { SOUTH_KOREA } from '@/dev/fixtures/catalog';
import {
  buildActiveEsim,
  buildActivePlanInstance,
  buildEsim,
  buildPlanInstance,
} from '@/dev/fixtures/esims';
import { createId } from '@/dev/fixtures/ids';
import { NOW, offsetNow } from '@/dev/fixtures/time';
import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';

import { listChecks } from './diagnosis';

const depletedPlan = buildActivePlanInstance({ id: createId(201), state: 'depleted' });

function buildEsimInJapan(...planInstances: PlanInstanceResponse[]) {
  return buildActiveEsim({ planInstances });
}

function listCheckNames(esim: EsimResponse | undefined) {
  return listChecks(esim, NOW).map((check) => (check.type === 'setting' ? check.step : check.type));
}

test.each([
  ['an active plan', [], buildActiveEsim()],
  ['no installation', ['notInstalled'], buildEsim()],
  ['a pending replacement', ['replacing'], buildActiveEsim({ replacementPending: true })],
  ['a depleted plan', ['depleted'], buildEsimInJapan(depletedPlan)],
  ['an expired plan', ['expired'], buildEsimInJapan(buildActivePlanInstance({ state: 'expired' }))],
  [
    'a plan that expired since it was saved',
    ['expired'],
    buildEsimInJapan(buildActivePlanInstance({ expiresAt: offsetNow() })),
  ],
  ['only a refunded plan', ['noPlan'], buildEsimInJapan(buildPlanInstance({ state: 'refunded' }))],
  ['a depleted plan and its top-up', [], buildEsimInJapan(buildPlanInstance(), depletedPlan)],
  [
    'a depleted plan and one for another country',
    ['depleted'],
    buildEsimInJapan(buildPlanInstance({ destination: SOUTH_KOREA }), depletedPlan),
  ],
  [
    "last trip's expired plan and a new one for another country",
    [],
    buildEsimInJapan(
      buildPlanInstance({ destination: SOUTH_KOREA }),
      buildActivePlanInstance({ state: 'expired', expiresAt: offsetNow({ days: -60 }) }),
    ),
  ],
  [
    'no installation and no data',
    ['notInstalled', 'depleted'],
    buildEsim({ planInstances: [depletedPlan] }),
  ],
])('an eSIM with %s has the problems %j', (_name, expectedKinds, esim) => {
  const kinds = listChecks(esim, NOW).flatMap((check) =>
    check.type === 'problem' ? [check.problem.kind] : [],
  );

  expect(kinds).toEqual(expectedKinds);
});

test('checks coverage, then the settings, and ends at support', () => {
  expect(listCheckNames(buildActiveEsim({ apn: 'globaldata' }))).toEqual([
    'coverage',
    'enableLine',
    'selectData',
    'enableRoaming',
    'restart',
    'setApn',
    'selectNetwork',
    'installErrors',
    'support',
  ]);
});

test('has no APN step for an eSIM without an APN', () => {
  expect(listCheckNames(buildActiveEsim())).not.toContain('setApn');
});
