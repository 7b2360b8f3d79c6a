import type { CrimeStat } from '@qapha/api-types';

/** Two different periods of one period group. Every `series` is in chronological order. */
export interface Comparison {
  earlier: CrimeStat;
  later: CrimeStat;
}

export interface ComparisonChoice {
  earlierPeriod?: string;
  laterPeriod?: string;
  /** The side that is kept when the two periods cannot be compared. */
  changedSide: keyof Comparison;
}

/** Every comparable pair, most recent and then closest first. */
function listComparisons(series: CrimeStat[]): Comparison[] {
  return series
    .flatMap((later, index) =>
      series
        .slice(0, index)
        .filter(({ periodGroup }) => periodGroup === later.periodGroup)
        .map((earlier) => ({ earlier, later })),
    )
    .reverse();
}

/** The periods that can be on `side` of a comparison, newest first. */
export function listSelectablePeriods(series: CrimeStat[], side: keyof Comparison): CrimeStat[] {
  const selectableStats = new Set(listComparisons(series).map((comparison) => comparison[side]));
  return series.filter((stat) => selectableStats.has(stat)).reverse();
}

/**
 * Returns the chosen pair, else the changed side with its adjacent period, else the two latest
 * financial years, else the two latest like quarters.
 */
export function selectComparison(
  series: CrimeStat[],
  choice?: ComparisonChoice,
): Comparison | undefined {
  const comparisons = listComparisons(series);
  const matchesEarlier = ({ earlier }: Comparison) => earlier.period === choice?.earlierPeriod;
  const matchesLater = ({ later }: Comparison) => later.period === choice?.laterPeriod;
  return (
    comparisons.find((comparison) => matchesEarlier(comparison) && matchesLater(comparison)) ??
    (choice?.changedSide === 'earlier'
      ? comparisons.findLast(matchesEarlier)
      : comparisons.find(matchesLater)) ??
    comparisons.find(({ later }) => later.periodGroup === 'financialYear') ??
    comparisons[0]
  );
}
