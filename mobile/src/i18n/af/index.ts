import alerts from './alerts.json';
import common from './common.json';
import complaint from './complaint.json';
import home from './home.json';
import language from './language.json';
import passcode from './passcode.json';
import people from './people.json';
import privacy from './privacy.json';
import profile from './profile.json';
import social from './social.json';
import stations from './stations.json';
import statistics from './statistics.json';
import submissions from './submissions.json';
import support from './support.json';
import tipOff from './tipOff.json';

export const af = {
  alerts,
  common,
  complaint,
  home,
  language,
  passcode,
  people,
  privacy,
  profile,
  social,
  stations,
  statistics,
  submissions,
  support,
  tipOff,
};
