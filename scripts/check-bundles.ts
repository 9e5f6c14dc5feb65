import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_SOURCE_PATTERN = /^\/dev\//;
const APP_SOURCE_PATTERN = /^\/apps\/mobile\//;
const LAZY_SOURCE_PATTERN = /\/node_modules\/(zod|hls\.js)\/|\/features\/[^/]+\/staff\//;

/** Web bundles have index maps, with one section per module. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function listSources(map: SourceMap): string[] {
  return 'sections' in map ? map.sections.flatMap((section) => listSources(section.map)) : map.sources;
}

function readSources(mapPath: string): string[] {
  return listSources(JSON.parse(readFileSync(mapPath, 'utf8')) as SourceMap);
}

export function listSourceMaps(outputDirectory: string): string[] {
  return globSync('**/*.map', { cwd: outputDirectory }).map((name) => path.join(outputDirectory, name));
}

/** Throws when a bundle's source map names a module under dev/, where all stand-ins live. */
export function assertNoStandIns(outputDirectory: string): void {
  const sources = listSourceMaps(outputDirectory).flatMap(readSources);
  // Without this, missing maps or a changed path format would pass as clean.
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`No source map in ${outputDirectory} names a module under /apps/mobile/`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new Error(`${outputDirectory} contains dev modules: ${devSources.join(', ')}`);
}

/** Throws when the web entry bundle, which every visitor downloads, holds staff code, zod or hls.js. */
export function assertNoLazyModulesInEntry(outputDirectory: string): void {
  const lazySource = listSourceMaps(outputDirectory)
    .filter((mapPath) => path.basename(mapPath).startsWith('index'))
    .flatMap(readSources)
    .find((source) => LAZY_SOURCE_PATTERN.test(source));
  if (lazySource) throw new Error(`The entry bundle contains ${lazySource}, which must be imported lazily`);
}
