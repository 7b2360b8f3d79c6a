import type { Province } from '@qapha/api-types';

export const PROVINCES: Province[] = ['EC', 'FS', 'GP', 'KZN', 'LP', 'MP', 'NW', 'NC', 'WC'];
