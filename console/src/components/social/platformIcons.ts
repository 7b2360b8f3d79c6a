import {
  mdiAt,
  mdiFacebook,
  mdiInstagram,
  mdiLinkedin,
  mdiMusicNote,
  mdiWeb,
  mdiWhatsapp,
  mdiYoutube,
} from '@mdi/js';

const PLATFORM_ICONS = new Map([
  ['facebook', mdiFacebook],
  ['instagram', mdiInstagram],
  ['linkedin', mdiLinkedin],
  ['tiktok', mdiMusicNote],
  ['twitter', mdiAt],
  ['whatsapp', mdiWhatsapp],
  ['x', mdiAt],
  ['youtube', mdiYoutube],
]);

export function getPlatformIcon(platform: string): string {
  return PLATFORM_ICONS.get(platform.toLowerCase()) ?? mdiWeb;
}
