// Pictures are drawn from Microsoft's Fluent Emoji (MIT licence), or from drawings/ for appliances that it lacks.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { IconifyJSON } from '@iconify-json/fluent-emoji';
import { readPicture, storePicture } from '@mall/server/features/catalog/pictures';
import type { Context } from '@mall/server/platform/context';
import { memoize, once } from 'es-toolkit';
import sharp from 'sharp';

const DRAWINGS_DIRECTORY = path.join(import.meta.dirname, 'drawings');
const PICTURE_SIZE_PX = 520;
const ICON_SIZE_PX = 320;
const JPEG_OPTIONS = { quality: 95, optimiseCoding: false };

// The file is 100 MB. Reading it, unlike importing it, lets the memory be freed after seeding.
async function readEmojiSet(): Promise<IconifyJSON> {
  const url = new URL(import.meta.resolve('@iconify-json/fluent-emoji/icons.json'));
  return JSON.parse(await readFile(url, 'utf8')) as IconifyJSON;
}

async function readIconSvg(emojiSet: IconifyJSON, iconName: string): Promise<Buffer> {
  const emoji = emojiSet.icons[iconName];
  if (!emoji) return readFile(path.join(DRAWINGS_DIRECTORY, `${iconName}.svg`));
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${emoji.body}</svg>`);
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
async function drawStudioPicture(icon: Buffer, hue: number): Promise<Buffer> {
  const { data, info } = await renderStudio(hue);
  return sharp(data, { raw: info })
    .composite([{ input: icon }])
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

function drawCloseUpPicture(icon: Buffer, hue: number): Promise<Buffer> {
  const background = formatPastel(hue, 88);
  return sharp(icon)
    .flatten({ background })
    .extend({ top: 40, right: 40, bottom: 40, left: 40, background })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

const pictureStyles = {
  transparent: (icon: Buffer) => Promise.resolve(icon),
  studio: drawStudioPicture,
  closeUp: drawCloseUpPicture,
};

/** False once the purge has deleted the picture. */
function isPictureStored(context: Context, picturePath: string): Promise<boolean> {
  return readPicture(context, path.basename(picturePath), 200).then(
    () => true,
    () => false,
  );
}

/**
 * Returns a function that draws and stores a picture, and resolves to its path. The media store records the path,
 * so seeding a new database beside the same media directory draws nothing again.
 */
export function createPictureSeeder(context: Context) {
  const getEmojiSet = once(readEmojiSet);
  const renderIcon = memoize(async (iconName: string) => {
    const svg = await readIconSvg(await getEmojiSet(), iconName);
    return sharp(svg).resize(ICON_SIZE_PX).png({ compressionLevel: 0 }).toBuffer();
  });

  return async (iconName: string, style: keyof typeof pictureStyles, hue = 0): Promise<string> => {
    const recordKey = `pictures/demo/${iconName}-${style}-${String(hue)}.txt` as const;
    const recordedPath = (await context.media.read(recordKey))?.toString();
    if (recordedPath && (await isPictureStored(context, recordedPath))) return recordedPath;

    const picturePath = await storePicture(
      context,
      await pictureStyles[style](await renderIcon(iconName), hue),
    );
    await context.media.write(recordKey, Buffer.from(picturePath));
    return picturePath;
  };
}

export type PictureSeeder = ReturnType<typeof createPictureSeeder>;
