import featureOrder from './feature-order.json' with { type: 'json' };

const TEST_FILE = '(\\.test|\\.spec|/arbitraries)\\.tsx?$';
const APP_SOURCE = '^apps/[^/]+/src';

const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  'expo-application',
  'expo-clipboard',
  'expo-contacts',
  'expo-crypto',
  'expo-device',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-local-authentication',
  'expo-localization',
  'expo-network',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
];

function matchFeatures(names) {
  return `${APP_SOURCE}/features/(${names.join('|')})/`;
}

const featureOrderRules = featureOrder.map((name, index) => ({
  name: 'feature-order',
  comment: 'A feature imports only those before it in feature-order.json.',
  from: { path: matchFeatures([name]), pathNot: TEST_FILE },
  to: { path: `${APP_SOURCE}/features/`, pathNot: matchFeatures(featureOrder.slice(0, index + 1)) },
}));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'no-unresolved',
    comment: 'An import that does not resolve would escape every other rule.',
    from: {},
    to: { couldNotResolve: true },
  },
  {
    name: 'core-imports-no-workspace',
    from: { path: '^packages/core/' },
    to: { pathNot: ['^packages/core/', 'node_modules/'], dependencyTypesNot: ['core'] },
  },
  {
    name: 'core-imports-no-node-module',
    comment: 'Core does no I/O and also runs on phones.',
    from: { path: '^packages/core/', pathNot: TEST_FILE },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'core-imports-only-its-dependencies',
    comment: 'React, Fastify and the database libraries belong to the apps.',
    from: { path: '^packages/core/', pathNot: TEST_FILE },
    to: { path: 'node_modules/', dependencyTypesNot: ['npm'] },
  },
  {
    name: 'apps-are-independent',
    from: { path: '^apps/([^/]+)/' },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'release-imports-no-dev-code',
    comment: 'Stand-ins are handed in by the dev entries.',
    from: { path: '^(apps|packages)/', pathNot: TEST_FILE },
    to: { path: '^(dev|e2e|bench|scripts)/' },
  },
  {
    name: 'platform-is-the-lowest-layer',
    from: { path: `${APP_SOURCE}/platform/`, pathNot: TEST_FILE },
    to: { path: APP_SOURCE, pathNot: `${APP_SOURCE}/platform/` },
  },
  {
    name: 'ui-imports-only-platform',
    from: { path: `${APP_SOURCE}/ui/`, pathNot: TEST_FILE },
    to: { path: APP_SOURCE, pathNot: `${APP_SOURCE}/(ui|platform)/` },
  },
  {
    name: 'features-import-no-wiring',
    from: { path: `${APP_SOURCE}/features/`, pathNot: TEST_FILE },
    to: { path: APP_SOURCE, pathNot: `${APP_SOURCE}/(features|ui|platform)/` },
  },
  {
    name: 'only-platform-imports-device-modules',
    from: { path: '^apps/mobile/', pathNot: ['^apps/mobile/src/platform/', TEST_FILE] },
    to: { path: `node_modules/(${DEVICE_MODULES.join('|')})/` },
  },
  {
    name: 'feature-is-declared',
    comment: 'Add the feature to feature-order.json.',
    from: {},
    to: { path: `${APP_SOURCE}/features/`, pathNot: matchFeatures(featureOrder) },
  },
  ...featureOrderRules,
];

export default {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|dist-native|\\.expo)/' },
    // Type-only imports follow the same rules.
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
