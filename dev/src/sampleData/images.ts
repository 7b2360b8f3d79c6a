import sharp from 'sharp';

export interface PortraitStyle {
  background: string;
  skin: string;
  hair: string;
  hairShape: keyof typeof HAIR_PATHS;
  shirt: string;
}

const HAIR_PATHS = {
  short: 'M178 300c-18-196 262-196 244 0z',
  round: 'M300 100c190 0 200 270 90 290H210c-110-20-100-290 90-290z',
  long: 'M160 520V280c0-190 280-190 280 0v240z',
};

function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Draws a faceless portrait that cannot be taken for a real person. */
export function drawPortrait(style: PortraitStyle): Promise<Buffer> {
  return renderJpeg(`
    <svg xmlns="http://www.w3.org/2000/svg" width="600" height="750">
      <rect width="600" height="750" fill="${style.background}"/>
      <circle cx="300" cy="350" r="260" fill="#fff" opacity="0.4"/>
      <path d="${HAIR_PATHS[style.hairShape]}" fill="${style.hair}"/>
      <path d="M60 750c0-170 110-240 240-240s240 70 240 240z" fill="${style.shirt}"/>
      <path d="M252 420h96v100c0 60-96 60-96 0z" fill="${style.skin}"/>
      <path d="M252 420h96v56c-30 22-66 22-96 0z" opacity="0.15"/>
      <ellipse cx="300" cy="335" rx="128" ry="30" fill="${style.skin}"/>
      <ellipse cx="300" cy="325" rx="112" ry="138" fill="${style.skin}"/>
      <path d="M186 300c-4-170 232-170 228 0-22-84-206-84-228 0z" fill="${style.hair}"/>
    </svg>`);
}

export function drawStreetScene(): Promise<Buffer> {
  return renderJpeg(`
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
      <rect width="1200" height="800" fill="#CFE2FA"/>
      <circle cx="980" cy="160" r="70" fill="#FDE68A"/>
      <path d="M0 470 220 270l200 140 240-190 280 210 260-110v280H0z" fill="#9DBFA9"/>
      <rect y="540" width="1200" height="260" fill="#4B5563"/>
      <path d="M0 720h1200" stroke="#F9FAFB" stroke-width="12" stroke-dasharray="90 60"/>
      <path d="M300 620V510h270v-90h150l80 90 100 20v90z" fill="#F9FAFB"/>
      <path d="M596 442h112l60 68H596z" fill="#7FA3D1"/>
      <g fill="#D1D5DB" stroke="#111827" stroke-width="26">
        <circle cx="420" cy="622" r="36"/><circle cx="790" cy="622" r="36"/>
      </g>
    </svg>`);
}
