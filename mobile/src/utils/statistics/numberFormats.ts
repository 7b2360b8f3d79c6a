/**
 * Formats the relative change to one decimal, with halves rounded away from zero. Returns
 * `undefined` when `earlierCount` is 0.
 */
export function formatPercentageChange(
  earlierCount: number,
  laterCount: number,
): string | undefined {
  if (earlierCount === 0) return undefined;
  // Dividing last keeps an exact half exact, which scaling a ratio by 100 and by 10 does not.
  const tenths = Math.round((Math.abs(laterCount - earlierCount) * 1000) / earlierCount);
  if (tenths === 0) return '0.0%';
  return `${laterCount < earlierCount ? '−' : '+'}${(tenths / 10).toFixed(1)}%`;
}

/** At most five characters, for a bar's label: "950", "24.7k", "607k", "1.77M". */
export function formatCompactCount(count: number): string {
  if (count < 1_000) return String(count);
  if (count < 99_950) return `${(Math.round(count / 100) / 10).toFixed(1)}k`;
  if (count < 999_500) return `${Math.round(count / 1_000)}k`;
  return `${(Math.round(count / 10_000) / 100).toPrecision(3)}M`;
}
