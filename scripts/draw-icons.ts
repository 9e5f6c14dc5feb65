import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/assets');
const BRAND = '#00705F';
const BRAND_ON_DARK = '#4FD1B8';
const WHITE = '#FFFFFF';

interface Icon {
  sizePx: number;
  color: string;
  /** The mark's size, relative to the canvas. */
  scale: number;
  background?: string;
}

const icons: Record<string, Icon> = {
  icon: { sizePx: 1024, color: WHITE, scale: 0.72, background: BRAND },
  // Android's launchers may crop everything outside the central 61% circle.
  'adaptive-icon': { sizePx: 1024, color: WHITE, scale: 0.48 },
  'splash-icon': { sizePx: 1024, color: BRAND, scale: 0.72 },
  'splash-icon-dark': { sizePx: 1024, color: BRAND_ON_DARK, scale: 0.72 },
  // Android uses only its alpha channel.
  'notification-icon': { sizePx: 96, color: WHITE, scale: 1 },
  favicon: { sizePx: 96, color: WHITE, scale: 0.86, background: BRAND },
};

/** A shopping bag with the "on" symbol cut out of it. */
function drawMark({ sizePx, color, scale }: Icon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${sizePx}" height="${sizePx}">
    <mask id="symbol">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <path d="M-10.5 0.5a16 16 0 1 0 21 0M0 -6v17" fill="none" stroke="black" stroke-width="6.5" stroke-linecap="round"/>
    </mask>
    <g transform="scale(${scale})">
      <path d="M-17 -20a17 20 0 0 1 34 0" fill="none" stroke="${color}" stroke-width="4.5"/>
      <path d="M-26 -21h52q8 0 8.7 8l3.8 44q1 12 -11 12h-55q-12 0 -11 -12l3.8 -44q0.7 -8 8.7 -8z" fill="${color}" mask="url(#symbol)"/>
    </g>
  </svg>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, icon] of Object.entries(icons)) {
  const image = sharp(Buffer.from(drawMark(icon)));
  if (icon.background) image.flatten({ background: icon.background });
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
