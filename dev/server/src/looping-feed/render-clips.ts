// Renders dev/server/clips again. Only this script needs ffmpeg: the feed serves its committed output.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtempDisposable, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { icons as iconSet } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';
import { clipNames, getClipDirectory, SEGMENT_COUNT, SEGMENT_SECONDS, type ClipName } from './clips.ts';

const FRAME_RATE = 24;
const CLIP_SECONDS = SEGMENT_COUNT * SEGMENT_SECONDS;
const PRODUCT_ICONS = ['handbag', 'pot-of-food', 'running-shoe', 'tangerine', 'lipstick', 'headphone'];
const SECONDS_PER_PRODUCT = CLIP_SECONDS / PRODUCT_ICONS.length;

interface Layout {
  width: number;
  height: number;
  productSize: number;
  /** The y of the pedestal's top. */
  stageY: number;
}

const layouts: Record<ClipName, Layout> = {
  landscape: { width: 960, height: 540, productSize: 300, stageY: 420 },
  portrait: { width: 540, height: 960, productSize: 320, stageY: 530 },
};

function drawStudio({ width, height, productSize, stageY }: Layout): string {
  const centerX = width / 2;
  const radius = productSize * 0.68;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="wall" cy="0.4" r="0.75"><stop stop-color="#3FB8A2"/><stop offset="1" stop-color="#06453C"/></radialGradient>
    <linearGradient id="floor" x2="0" y2="1"><stop stop-color="#0B5A4E"/><stop offset="1" stop-color="#042B26"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#wall)"/>
    <g fill="#FFF" transform="translate(${centerX} ${stageY - productSize / 2})">
      <circle r="${radius * 1.75}" opacity="0.05"/><circle r="${radius * 1.35}" opacity="0.08"/><circle r="${radius}" opacity="0.2"/>
    </g>
    <rect y="${stageY}" width="100%" height="${height - stageY}" fill="url(#floor)"/>
    <path d="M${centerX - radius} ${stageY} v44 a${radius} 30 0 0 0 ${2 * radius} 0 v-44z" fill="#CFE9E3"/>
    <ellipse cx="${centerX}" cy="${stageY}" rx="${radius}" ry="30" fill="#F6FCFA"/>
    <text x="${centerX}" y="${stageY + 59}" text-anchor="middle" font-family="sans-serif" font-weight="bold" font-size="18"
      letter-spacing="3" fill="#00705F">DEMO</text>
  </svg>`;
}

function drawProduct(iconName: string, size: number): string {
  const icon = iconSet.icons[iconName];
  if (!icon) throw new Error(`fluent-emoji has no icon named ${iconName}`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" width="${size}" height="${size}">${icon.body}</svg>`;
}

/** Input 0 is the studio. Each product slides in, sways over the pedestal and slides out. */
function buildFilterGraph({ stageY }: Layout): string {
  const filters = PRODUCT_ICONS.flatMap((_, index) => {
    const progress = `(2*(t/${SECONDS_PER_PRODUCT}-${index})-1)`;
    const x = `(W-w)/2-(W+w)/2*pow(clip(${progress},-1,1),9)`;
    const y = `${stageY}-h*0.94-8*sin(2*PI*t/1.5)`;
    return [
      `[${index + 1}]rotate='0.07*sin(2*PI*t/3)':fillcolor=none:ow=iw*1.1:oh=ih*1.1[product${index}]`,
      `[scene${index}][product${index}]overlay=x='${x}':y='${y}'[scene${index + 1}]`,
    ];
  });
  const chime = `0.15*sin(2*PI*660*t)*exp(-4*mod(t,${SECONDS_PER_PRODUCT}))`;
  return [
    '[0]null[scene0]',
    ...filters,
    `[scene${PRODUCT_ICONS.length}]format=yuv420p`,
    `aevalsrc='${chime}':sample_rate=48000`,
  ].join(';');
}

async function renderClip(clip: ClipName) {
  const layout = layouts[clip];
  await using imageDirectory = await mkdtempDisposable(path.join(tmpdir(), 'onshop-clip-'));
  const drawings = [
    drawStudio(layout),
    ...PRODUCT_ICONS.map((name) => drawProduct(name, layout.productSize)),
  ];
  const inputArguments = [];
  for (const [index, svg] of drawings.entries()) {
    const imagePath = path.join(imageDirectory.path, `${index}.png`);
    await sharp(Buffer.from(svg)).toFile(imagePath);
    inputArguments.push('-loop', '1', '-framerate', String(FRAME_RATE), '-i', imagePath);
  }

  const outputOptions = {
    filter_complex: buildFilterGraph(layout),
    t: CLIP_SECONDS,
    'c:v': 'libx264',
    crf: 29,
    bf: 0,
    g: FRAME_RATE * SEGMENT_SECONDS,
    sc_threshold: 0,
    'c:a': 'aac',
    'b:a': '24k',
    hls_time: SEGMENT_SECONDS,
    hls_segment_type: 'fmp4',
    hls_segment_filename: '%d.m4s',
    loglevel: 'error',
  };
  const outputArguments = Object.entries(outputOptions).flatMap(([name, value]) => [
    `-${name}`,
    String(value),
  ]);
  const outputDirectory = getClipDirectory(clip);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  execFileSync('ffmpeg', [...inputArguments, ...outputArguments, 'unused.m3u8'], { cwd: outputDirectory });
  await rm(path.join(outputDirectory, 'unused.m3u8'));
}

for (const clip of clipNames) await renderClip(clip);
