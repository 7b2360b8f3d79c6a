import type { PersonKind } from '@qapha/api-types';

import type { PortraitStyle } from './images';

interface SamplePerson {
  kind: PersonKind;
  name?: string;
  ageOrDescription: string;
  caseNumber: string;
  stationName: string;
  portrait: PortraitStyle;
}

export const SAMPLE_PEOPLE: SamplePerson[] = [
  {
    kind: 'missing',
    name: 'Lerato Sample',
    ageOrDescription: '16, blue school blazer, long braids',
    caseNumber: 'SAMPLE 41/01',
    stationName: 'Braamfontein',
    portrait: {
      background: '#E3E8FC',
      skin: '#9A6240',
      hair: '#221814',
      hairShape: 'long',
      shirt: '#2D4FB8',
    },
  },
  {
    kind: 'missing',
    name: 'Pieter Voorbeeld',
    ageOrDescription: '72, grey hair, walks with a stick',
    caseNumber: 'SAMPLE 18/01',
    stationName: 'Gardens',
    portrait: {
      background: '#E2F0EC',
      skin: '#E5B896',
      hair: '#B6BCC6',
      hairShape: 'short',
      shirt: '#4F7566',
    },
  },
  {
    kind: 'missing',
    name: 'Zanele Isibonelo',
    ageOrDescription: '29, red jacket, scar on left hand',
    caseNumber: 'SAMPLE 907/12',
    stationName: 'Glenwood',
    portrait: {
      background: '#F6EBE1',
      skin: '#7C4A2D',
      hair: '#1B1412',
      hairShape: 'round',
      shirt: '#B8404F',
    },
  },
  {
    kind: 'unknown',
    ageOrDescription: 'Man of about 45, found confused at a bus station, green jersey',
    caseNumber: 'SAMPLE 233/12',
    stationName: 'Arcadia',
    portrait: {
      background: '#ECEEF2',
      skin: '#B07B52',
      hair: '#33302E',
      hairShape: 'short',
      shirt: '#3E8A63',
    },
  },
  {
    kind: 'wanted',
    name: 'John Example',
    ageOrDescription: '38, tall, wanted in connection with a robbery',
    caseNumber: 'SAMPLE 512/11',
    stationName: 'Marshalltown',
    portrait: {
      background: '#FBF0D5',
      skin: '#D3A078',
      hair: '#5A3A24',
      hairShape: 'short',
      shirt: '#374151',
    },
  },
];
