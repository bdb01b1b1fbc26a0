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

/** Assumed, not measured, for the durations in `shop.estimate.assumptions`. */
export const DAILY_MB_BY_HABIT: Record<HabitId, number> = {
  maps: 50,
  browsing: 100,
  social: 500,
  music: 100,
  videoCalls: 300,
  video: 700,
  hotspot: 800,
};

/** Messages and background traffic, which every phone has. */
export const BACKGROUND_DAILY_MB = 50;
export const SAFETY_MARGIN_PERCENT = 20;
const ROUNDING_STEP_MB = 100;

export function estimateDataMB(days: number, habitIds: HabitId[]): number {
  const dailyMB = habitIds.reduce(
    (total, id) => total + DAILY_MB_BY_HABIT[id],
    BACKGROUND_DAILY_MB,
  );
  const dataMB = (dailyMB * days * (100 + SAFETY_MARGIN_PERCENT)) / 100;
  return Math.ceil(dataMB / ROUNDING_STEP_MB) * ROUNDING_STEP_MB;
}
