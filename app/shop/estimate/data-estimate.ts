export const HABIT_IDS = [
  'maps',
  'browsing',
  'social',
  'music',
  'videoCalls',
  'video',
  'hotspot',
] as const;

export type HabitId = (typeof HABIT_IDS)[number];

/** Rough figures for the durations that `shop.estimate.assumptions` states. */
const DAILY_MB = {
  basics: 50,
  maps: 50,
  browsing: 100,
  social: 500,
  music: 80,
  videoCalls: 300,
  video: 700,
  hotspot: 800,
} satisfies Record<HabitId | 'basics', number>;

export const SAFETY_MARGIN_PERCENT = 20;
const ROUNDING_STEP_MB = 100;

export interface DataEstimate {
  dataMB: number;
  /** Messages and background traffic, which every phone uses, and then each habit. */
  assumptions: { id: keyof typeof DAILY_MB; dailyMB: number }[];
}

export function estimateData(days: number, habitIds: HabitId[]): DataEstimate {
  const assumptions = (['basics', ...HABIT_IDS.filter((id) => habitIds.includes(id))] as const).map(
    (id) => ({ id, dailyMB: DAILY_MB[id] }),
  );
  const dailyMB = assumptions.reduce((total, assumption) => total + assumption.dailyMB, 0);
  const dataMB = (dailyMB * days * (100 + SAFETY_MARGIN_PERCENT)) / 100;
  return { dataMB: Math.ceil(dataMB / ROUNDING_STEP_MB) * ROUNDING_STEP_MB, assumptions };
}
