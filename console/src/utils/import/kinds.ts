import type { ColumnRole, ImportKind } from '@qapha/api-types';

import { type Option, toOptions } from '@/utils/labels';

interface ImportKindDetails {
  title: string;
  parent: { to: string; label: string };
  /** The singular noun for one imported record. */
  recordName: string;
  roleOptions: Option<ColumnRole>[];
  /** Tables that the importer reads; the first row of each is its header. */
  examples: { title: string; rows: string[][] }[];
  hint: string;
}

export const IMPORT_KINDS: Record<ImportKind, ImportKindDetails> = {
  stations: {
    title: 'Import stations',
    parent: { to: '/stations', label: 'Stations' },
    recordName: 'station',
    roleOptions: toOptions({
      ignored: 'Do not import',
      name: 'Station name',
      province: 'Province',
      latitude: 'Latitude',
      longitude: 'Longitude',
      address: 'Address',
      town: 'Town',
      phones: 'Phone numbers',
      kind: 'Type',
      hours: 'Opening hours',
      services: 'Services',
      victimSupport: 'Victim support (yes or no)',
    }),
    examples: [
      {
        title: 'One station a row',
        rows: [
          ['Name', 'Province', 'Latitude', 'Longitude', 'Address', 'Phone', 'Victim support'],
          ['Karee', 'Gauteng', '-26.2041', '28.0473', '1 Main Road, Karee', '011 555 0100', 'Yes'],
        ],
      },
    ],
    hint: 'Each station needs a name, a province and a position. A station that is already listed is updated, and keeps the details that the file leaves empty.',
  },
  stats: {
    title: 'Import statistics',
    parent: { to: '/statistics', label: 'Statistics' },
    recordName: 'count',
    roleOptions: toOptions({
      ignored: 'Do not import',
      region: 'Station or other region',
      province: 'Province',
      level: 'Level (national, province, station)',
      category: 'Crime category',
      period: 'Period or financial year',
      quarter: 'Quarter',
      count: 'Count',
      periodCounts: 'Counts of one period',
      categoryCounts: 'Counts of one category',
    }),
    examples: [
      {
        title: 'One count a row',
        rows: [
          ['Region', 'Category', 'Year', 'Count'],
          ['Gauteng', 'Arson', '2024/25', '12'],
        ],
      },
      {
        title: 'Periods across',
        rows: [
          ['Station', 'Category', '2023/24', '2024/25'],
          ['Karee', 'Arson', '15', '12'],
        ],
      },
      {
        title: 'Categories across',
        rows: [
          ['Station', 'Year', 'Arson', 'Murder'],
          ['Karee', '2024/25', '12', '8'],
        ],
      },
    ],
    hint: 'Periods are financial years or quarters. An empty cell or NA is a missing count, not zero. A count that is already stored is updated.',
  },
};
