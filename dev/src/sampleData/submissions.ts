import type { NewComplaint, NewTipOff } from '@qapha/api-types';

export const SAMPLE_TIP_OFFS: (Omit<NewTipOff, 'id'> & { hasPhoto?: boolean })[] = [
  {
    anonymous: true,
    category: 'fraud',
    description: 'Someone is collecting grant cards from pensioners at the pay point every month.',
  },
  {
    anonymous: false,
    category: 'stockTheft',
    description: 'Cattle with changed brands are loaded on Thursdays at the farm past the silo.',
    reporterName: 'Thabo Sample',
    reporterPhone: '082 555 0123',
  },
  {
    anonymous: true,
    category: 'corruption',
    description: 'Officers at the roadblock on the bridge ask drivers for cash on Friday nights.',
  },
  {
    anonymous: true,
    category: 'vehicleCrime',
    description: 'Cars are stripped at night in the yard behind the old bakery.',
    lat: -26.2102,
    lng: 28.0521,
    hasPhoto: true,
  },
  {
    anonymous: true,
    category: 'firearms',
    description: 'Two men are moving rifles into a garage on the corner of Sample Street.',
    suspectInfo: 'One is tall, with a yellow cap.',
  },
];

export const SAMPLE_COMPLAINTS: Omit<NewComplaint, 'id' | 'stationId' | 'incidentDate'>[] = [
  {
    type: 'delay',
    description: 'I reported a break-in at nine, and nobody came until the next afternoon.',
    name: 'Naledi Sample',
    phone: '083 555 0145',
  },
  {
    type: 'refusedService',
    description:
      'The officer at the front desk would not open a case and sent me to another station.',
    name: 'Anil Example',
    phone: '084 555 0167',
    email: 'anil@example.org',
  },
];
