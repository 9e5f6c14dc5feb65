// Pictures are drawn from Microsoft's Fluent Emoji (MIT licence), or from drawings/ for appliances that it lacks.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { IconifyJSON } from '@iconify-json/fluent-emoji';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';

const DRAWINGS_DIRECTORY = path.join(import.meta.dirname, 'drawings');
const PICTURE_SIZE_PX = 520;
const ICON_SIZE_PX = 320;
const JPEG_OPTIONS = { quality: 95, optimiseCoding: false };

/** Returns a function that renders an icon to a PNG. The emoji set is 100 MB, so it is read and not imported. */
export async function createIconRenderer() {
  const emojiUrl = new URL(import.meta.resolve('@iconify-json/fluent-emoji/icons.json'));
  const { icons } = JSON.parse(await readFile(emojiUrl, 'utf8')) as IconifyJSON;
  const drawingFileNames = await readdir(DRAWINGS_DIRECTORY);

  async function readSvg(iconName: string): Promise<Buffer> {
    const fileName = `${iconName}.svg`;
    if (drawingFileNames.includes(fileName)) return readFile(path.join(DRAWINGS_DIRECTORY, fileName));
    const icon = icons[iconName];
    if (!icon) throw new Error(`No emoji or drawing is named ${iconName}`);
    return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${icon.body}</svg>`);
  }

  return async (iconName: string) =>
    sharp(await readSvg(iconName))
      .resize(ICON_SIZE_PX)
      .png({ compressionLevel: 0 })
      .toBuffer();
}

function formatPastel(hue: number, lightnessPercent: number): string {
  return `hsl(${String(hue)}, 52%, ${String(lightnessPercent)}%)`;
}

const renderStudio = memoize((hue: number) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${formatPastel(hue, 93)}"/>
    <rect y="68" width="100" height="32" fill="${formatPastel(hue, 89)}"/>
    <ellipse cx="50" cy="78" rx="25" ry="3.5" fill="${formatPastel(hue, 83)}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).resize(PICTURE_SIZE_PX).raw().toBuffer({ resolveWithObject: true });
});

/** The icon standing on a studio floor. */
export async function drawStudioPicture(icon: Buffer, hue: number): Promise<Buffer> {
  const { data, info } = await renderStudio(hue);
  return sharp(data, { raw: info })
    .composite([{ input: icon }])
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

export function drawCloseUpPicture(icon: Buffer, hue: number): Promise<Buffer> {
  const background = formatPastel(hue, 88);
  return sharp(icon)
    .flatten({ background })
    .extend({ top: 40, right: 40, bottom: 40, left: 40, background })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}
