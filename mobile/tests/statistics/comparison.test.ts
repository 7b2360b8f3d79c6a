import fc from 'fast-check';

import { listSelectablePeriods, selectComparison } from '@/utils/statistics/comparison';
import { formatCompactCount, formatPercentageChange } from '@/utils/statistics/numberFormats';
import { buildTimeline } from '@/utils/statistics/periods';

import { createSeries } from '../support/publicRecords';

const YEARS = createSeries([10, 20, 30, 40]);
const QUARTERS = [
  ...createSeries([1], { period: 'Jan–Mar 2025', periodGroup: 'janToMar' }),
  ...createSeries([2], { period: 'Oct–Dec 2025', periodGroup: 'octToDec' }),
  ...createSeries([3], { period: 'Jan–Mar 2026', periodGroup: 'janToMar' }),
];

function selectPeriods(series, choice) {
  const { earlier, later } = selectComparison(series, choice);
  return [earlier.period, later.period];
}

describe('formatPercentageChange', () => {
  test.each([
    [200, 150, '−25.0%'],
    [400, 399, '−0.3%'],
    [400, 401, '+0.3%'],
    [2000, 1977, '−1.2%'],
    [100_000, 99_999, '0.0%'],
    [7, 7, '0.0%'],
    [5, 0, '−100.0%'],
    [0, 3, undefined],
    [0, 0, undefined],
  ])('%d to %d is %s', (earlierCount, laterCount, expected) => {
    expect(formatPercentageChange(earlierCount, laterCount)).toBe(expected);
  });

  test('rounds every exact half away from zero', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 1000 }),
      fc.integer({ min: 0, max: 999 }),
      (scale, tenths) => {
        const earlierCount = 2000 * scale;
        const laterCount = earlierCount - (2 * tenths + 1) * scale;
        const expected = `−${((tenths + 1) / 10).toFixed(1)}%`;
        expect(formatPercentageChange(earlierCount, laterCount)).toBe(expected);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test.each([
  [0, '0'],
  [999, '999'],
  [24_692, '24.7k'],
  [99_950, '100k'],
  [999_500, '1.00M'],
  [1_771_230, '1.77M'],
])('formatCompactCount(%d) is %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

describe('selectComparison', () => {
  test('defaults to the two latest financial years', () => {
    expect(selectPeriods([...YEARS, ...QUARTERS])).toEqual(['2022/23', '2023/24']);
  });

  test('compares a quarter with the same quarter of another year', () => {
    expect(selectPeriods(QUARTERS)).toEqual(['Jan–Mar 2025', 'Jan–Mar 2026']);
  });

  test('returns nothing without two like periods', () => {
    expect(selectComparison(QUARTERS.slice(0, 2))).toBeUndefined();
  });

  test.each([
    ['2020/21', '2023/24', 'earlier', ['2020/21', '2023/24']],
    ['2021/22', '2021/22', 'earlier', ['2021/22', '2022/23']],
    ['2022/23', '2022/23', 'later', ['2021/22', '2022/23']],
    ['2022/23', 'Jan–Mar 2026', 'later', ['Jan–Mar 2025', 'Jan–Mar 2026']],
    ['2001/02', '2002/03', 'later', ['2022/23', '2023/24']],
  ])('resolves %s to %s, changed %s', (earlierPeriod, laterPeriod, changedSide, expected) => {
    const choice = { earlierPeriod, laterPeriod, changedSide };
    expect(selectPeriods([...YEARS, ...QUARTERS], choice)).toEqual(expected);
  });
});

test('a period without a like period is not offered', () => {
  const periods = listSelectablePeriods(QUARTERS, 'later').map(({ period }) => period);
  expect(periods).toEqual(['Jan–Mar 2026']);
});

test('the timeline distinguishes a missing count from 0', () => {
  const points = buildTimeline([...createSeries([5, undefined, 0]), ...QUARTERS], 'financialYear');
  expect(points.map(({ count }) => count)).toEqual([5, undefined, 0]);
});
