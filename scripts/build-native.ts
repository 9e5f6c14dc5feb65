import path from 'node:path';
import { assertNoStandIns } from './check-bundles.ts';
import { exportApp } from './export-app.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/dist-native');

const extraFlags = process.argv.slice(2).join(' ');
exportApp(
  path.dirname(OUTPUT_DIRECTORY),
  `--platform ios --platform android --output-dir dist-native --source-maps external ${extraFlags}`,
);
assertNoStandIns(OUTPUT_DIRECTORY);
console.log(`Built the iOS and Android bundles in ${OUTPUT_DIRECTORY}. They contain no stand-in.`);
if (!process.env.EXPO_PUBLIC_API_URL) {
  console.warn("EXPO_PUBLIC_API_URL is not set: set it to the server's address for bundles that can start.");
}
