/** Every phone number that the app bundles. Operators confirm each one before a release. */
export const HELPLINES = {
  police: '10111',
  mobileEmergency: '112',
  crimeStop: '08600 10111',
  gbvCommandCentre: '0800 428 428',
  gbvCallback: '*120*7867#',
  stopGenderViolence: '0800 150 150',
  childline: '116',
  shelters: '0800 001 005',
  humanTrafficking: '0800 222 777',
  policeComplaints: '0800 333 177',
} as const;
