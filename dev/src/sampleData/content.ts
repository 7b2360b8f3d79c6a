import type { Alert, SocialChannel } from '@qapha/api-types';

type SampleAlert = Pick<Alert, 'module' | 'type' | 'title' | 'body'> &
  Partial<Alert> & { hasImage?: boolean };

/** Oldest first. */
export const SAMPLE_ALERTS: SampleAlert[] = [
  {
    module: 'gbv',
    type: 'general',
    title: 'What happens in a victim support room',
    body: 'You give your statement in private, away from the front desk.\n\nYou may bring someone you trust, and you may ask to speak to a woman.',
  },
  {
    module: 'ehw',
    type: 'general',
    title: 'Support for police members and their families',
    body: 'Counselling is available after a difficult shift or a traumatic event.\n\nIf you are worried about a member, you can tell us without giving your name.',
    hasTipOffForm: true,
  },
  {
    module: 'alert',
    type: 'general',
    title: 'Callers are posing as bank staff',
    body: 'Your bank never asks for your PIN or a one-time code. End the call, and phone the number on your card.',
  },
  {
    module: 'alert',
    type: 'wanted',
    title: 'Help us find John Example',
    body: 'He is wanted in connection with a robbery in Marshalltown. Do not approach him.',
    province: 'GP',
  },
  {
    module: 'alert',
    type: 'event',
    title: 'Community safety day in Gardens',
    body: 'Meet your sector officers on Saturday from 09:00 to 13:00.',
    province: 'WC',
    lat: -33.934,
    lng: 18.413,
  },
  {
    module: 'alert',
    type: 'protest',
    title: 'N3 closed near Mooi River',
    body: 'Both directions are closed at the toll plaza. Use the R103, and allow an extra hour.',
    province: 'KZN',
    lat: -29.218,
    lng: 30.004,
    hasImage: true,
  },
];

export const SAMPLE_SOCIAL_CHANNELS: Pick<SocialChannel, 'platform' | 'handleUrl'>[] = [
  { platform: 'Facebook', handleUrl: 'https://facebook.example/QaphaSample' },
  { platform: 'X', handleUrl: 'https://x.example/QaphaSample' },
  { platform: 'Instagram', handleUrl: 'https://instagram.example/QaphaSample' },
  { platform: 'YouTube', handleUrl: 'https://youtube.example/@QaphaSample' },
];
