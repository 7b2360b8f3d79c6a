import path from 'node:path';
import sharp from 'sharp';

import { BRAND_MARK_PATH } from '../../mobile/src/theme/brandMark';
import { lightColors } from '../../mobile/src/theme/colors';
import { PROJECT_DIRECTORY } from './paths';

const GRADIENT_BACKGROUND = `
  <linearGradient id="brand" x2="0.6" y2="1">
    <stop stop-color="${lightColors.brand}"/><stop offset="1" stop-color="${lightColors.brandDark}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#brand)"/>`;

const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.58, background: GRADIENT_BACKGROUND },
  // Launchers crop an adaptive icon to a circle of 61% of its side. The splash screen reuses it.
  { name: 'adaptive-icon', size: 1024, markScale: 0.38, background: '' },
  { name: 'notification-icon', size: 96, markScale: 0.9, background: '' },
];

for (const { name, size, markScale, background } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${background}
    <path d="${BRAND_MARK_PATH}" fill="#FFF" transform="translate(50 50) scale(${markScale}) translate(-50 -50)"/>
  </svg>`;
  void sharp(Buffer.from(svg)).toFile(path.join(PROJECT_DIRECTORY, `mobile/assets/${name}.png`));
}
