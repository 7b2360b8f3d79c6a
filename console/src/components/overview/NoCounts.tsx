import { mdiChartBar } from '@mdi/js';

import { EmptyState } from '@/components/common/EmptyState';

export function NoCounts() {
  return <EmptyState icon={mdiChartBar} tint="gray" title="Nothing to count" />;
}
