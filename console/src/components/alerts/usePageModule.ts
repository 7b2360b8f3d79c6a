import { useUrlFilters } from '@/hooks/useUrlFilters';
import { findOptionValue, toOptions } from '@/utils/labels';

export const PAGE_MODULE_OPTIONS = toOptions({ ehw: 'EHW', gbv: 'GBV support' });

/** Keeps the chosen module in the query string, from which a new page also takes it. */
export function usePageModule() {
  return useUrlFilters((parameters) => ({
    module: findOptionValue(PAGE_MODULE_OPTIONS, parameters.get('module')) ?? 'ehw',
  }));
}
