import { buildShifts } from '../../test/builders/shift-builder';
import { listBenchInsights, RECOVERY_TEXTS } from './recovery';

test.each([
  [30, 'Fast recovery'],
  [29, 'Moderate recovery'],
  [15, 'Moderate recovery'],
  [14, 'Slow recovery — HR stayed high on the bench'],
  [-5, 'Slow recovery — HR stayed high on the bench'],
])('a drop of %i bpm reads "%s"', (dropBpm, expected) => {
  const [insight] = listBenchInsights(buildShifts([{ dropBpm }]));

  expect(RECOVERY_TEXTS[insight.verdict]).toBe(expected);
});

test.each([
  [59, 'short-bench'],
  [60, 'no-heart-rate'],
])('an unmeasured rest of %i s has the verdict %s', (restSec, verdict) => {
  const [insight] = listBenchInsights(buildShifts([{ restSec, dropBpm: null }, {}]));

  expect(insight).toEqual({ shiftNumber: 1, dropBpm: null, verdict });
});

test('has no insight after the last shift when its drop was not measured', () => {
  const insights = listBenchInsights(buildShifts([{}, {}, { dropBpm: null }]));

  expect(insights.map(({ shiftNumber }) => shiftNumber)).toEqual([1, 2]);
});
