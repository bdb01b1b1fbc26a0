import { estimateDataMB, HABIT_IDS, type HabitId } from './data-estimate';

test.each<[number, HabitId[], number]>([
  [1, [], 100],
  [10, [], 600],
  [7, ['maps', 'browsing'], 1700],
  [10, ['maps', 'social'], 7200],
  [14, ['video'], 12_600],
  [30, [...HABIT_IDS], 93_600],
])('%i days with habits %j need %i MB, margin included', (days, habitIds, expectedMB) => {
  expect(estimateDataMB(days, habitIds)).toBe(expectedMB);
});
