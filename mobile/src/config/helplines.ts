import { preventLineBreaks } from '@/utils/text';

/** Every phone number that the app bundles. Operators confirm each one before a release. */
export const HELPLINES = {
  police: '10111',
  mobileEmergency: '112',
  crimeStop: preventLineBreaks('08600 10111'),
  gbvCommandCentre: preventLineBreaks('0800 428 428'),
  gbvCallback: '*120*7867#',
  stopGenderViolence: preventLineBreaks('0800 150 150'),
  childline: '116',
  shelters: preventLineBreaks('0800 001 005'),
  humanTrafficking: preventLineBreaks('0800 222 777'),
  policeComplaints: preventLineBreaks('0800 333 177'),
} as const;
