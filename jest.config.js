const reactNativePreset = require('@react-native/jest-preset/jest-preset');

/** Packages that ship untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@dr.pogodin',
  '@dariyd',
  'lucide-react-native',
  'standard-navigation',
  'immer',
  'flatbush',
  'flatqueue',
  'image-dimensions',
  'exifreader',
];

const transformIgnorePatterns = [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];
const isSamplesRun = Boolean(process.env.SAMPLES_DIRECTORY);
const roots = isSamplesRun
  ? ['<rootDir>/test/samples']
  : ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];
const excludedPaths = isSamplesRun ? [] : ['/test/samples/'];

module.exports = {
  testTimeout: 300_000,
  // Each suite that loads CanvasKit or SQLite leaves memory behind, so workers are restarted.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots,
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [...excludedPaths, '/test/browser/', '\\.browser\\.test\\.ts$'],
      resolver: '<rootDir>/test/jest/resolver.js',
      transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/test/jest/mockNativeModules.js'],
      setupFilesAfterEnv: ['<rootDir>/test/jest/seedPropertyTests.js'],
    },
    {
      displayName: 'browser',
      globalSetup: '<rootDir>/test/jest/startPreview.js',
      globalTeardown: '<rootDir>/test/jest/stopPreview.js',
      roots,
      testMatch: ['**/test/browser/**/*.test.ts', '**/*.browser.test.ts'],
      testPathIgnorePatterns: excludedPaths,
      transform: {
        '\\.ts$': '<rootDir>/test/jest/esbuildTransformer.js',
        'node_modules/.+\\.js$': '<rootDir>/test/jest/esbuildTransformer.js',
      },
      transformIgnorePatterns,
    },
  ],
};
