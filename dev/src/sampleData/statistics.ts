const FIRST_YEAR = 2018;

const NATIONAL_COUNTS = {
  Murder: [18000, 18600, 17400, 21000, 22800, 23400, 21600, 20400],
  Burglary: [192000, 180000, 144000, 138000, 150000, 141000, 132000, 126000],
  Carjacking: [13800, 15600, 14400, 18000, 19800, 19200, 18600, 20100],
};

/** Region, level and its share of the national count. */
const REGIONS = [
  ['South Africa', 'national', 1],
  ['Gauteng', 'province', 0.27],
  ['KwaZulu-Natal', 'province', 0.21],
  ['Western Cape', 'province', 0.16],
  ['Gardens', 'station', 0.001],
  ['Marshalltown', 'station', 0.002],
] as const;

function formatRows(region: string, level: string, category: string, counts: number[]): string[] {
  return counts.map((count, index) => {
    const year = FIRST_YEAR + index;
    return [region, level, category, `${year}/${(year + 1) % 100}`, Math.round(count)].join(',');
  });
}

const scaledRows = REGIONS.flatMap(([region, level, share]) =>
  Object.entries(NATIONAL_COUNTS).flatMap(([category, counts]) =>
    formatRows(
      region,
      level,
      category,
      counts.map((count) => count * share),
    ),
  ),
);

/** Invented counts. Braamfontein has the cases of acceptance check 8: 200 to 150, and 0 to 3. */
export const SAMPLE_STATISTICS_CSV = [
  'region,regionLevel,category,period,count',
  ...scaledRows,
  ...formatRows('Braamfontein', 'station', 'Burglary', [240, 231, 180, 196, 222, 214, 200, 150]),
  ...formatRows('Braamfontein', 'station', 'Arson', [2, 1, 0, 4, 1, 2, 0, 3]),
].join('\n');
