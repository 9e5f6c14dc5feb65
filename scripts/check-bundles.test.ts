import { mkdtempDisposableSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { assertNoLazyModulesInEntry, assertNoStandIns } from './check-bundles.ts';

function createExport(sources) {
  const directory = mkdtempDisposableSync(path.join(tmpdir(), 'onshop-export-'));
  onTestFinished(directory.remove);
  writeFileSync(
    path.join(directory.path, 'index.js.map'),
    JSON.stringify({ sections: [{ map: { sources } }] }),
  );
  return directory.path;
}

test('a bundle of the app and its libraries passes', () => {
  const directory = createExport(['/apps/mobile/index.tsx', '/node_modules/xstate/dev/index.js']);
  expect(() => assertNoStandIns(directory)).not.toThrow();
});

test('a bundle with a stand-in fails and names it', () => {
  const directory = createExport(['/apps/mobile/index.tsx', '/dev/app/src/stand-ins/biometrics.ts']);
  expect(() => assertNoStandIns(directory)).toThrow('/dev/app/src/stand-ins/biometrics.ts');
});

test('source maps that do not name the app fail', () => {
  expect(() => assertNoStandIns(createExport([]))).toThrow('No source map');
});

test.each(['/node_modules/zod/index.js', '/apps/mobile/src/features/live/staff/pin-panel.tsx'])(
  'an entry bundle with %s fails',
  (source) => {
    expect(() => assertNoLazyModulesInEntry(createExport([source]))).toThrow(source);
  },
);
