import type { CrimeStat, PeriodGroup } from '@qapha/api-types';
import type { TFunction } from 'i18next';

export interface Period {
  periodGroup: PeriodGroup;
  /** The calendar year in which the period starts. */
  year: number;
}

export interface TimelinePoint extends Period {
  /** Absent when no figure was published, which is different from 0. */
  count?: number;
}

/** Parses the API's period names: "2024/25" and "Jan–Mar 2025". */
export function parsePeriod({ period, periodGroup }: CrimeStat): Period {
  return { periodGroup, year: Number(/\d{4}/.exec(period)?.[0]) };
}

export function formatPeriod({ periodGroup, year }: Period, t: TFunction<'statistics'>): string {
  if (periodGroup === 'financialYear') return `${year}/${String(year + 1).slice(-2)}`;
  return t(`quarters.${periodGroup}`, { year });
}

/** Returns one point per year from the first to the last figure of `periodGroup`, gaps included. */
export function buildTimeline(series: CrimeStat[], periodGroup: PeriodGroup): TimelinePoint[] {
  const countsByYear = new Map(
    series
      .filter((stat) => stat.periodGroup === periodGroup)
      .map((stat) => [parsePeriod(stat).year, stat.count]),
  );
  const firstYear = Math.min(...countsByYear.keys());
  const lastYear = Math.max(...countsByYear.keys());
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => {
    const year = firstYear + index;
    return { periodGroup, year, count: countsByYear.get(year) };
  });
}
