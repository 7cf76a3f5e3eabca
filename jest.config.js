// Runs the *.test.jsx files as iOS and as Android. *.test.js files run in plain Node instead.

// Workers inherit the zone of core/testing/testFamily.js; a test file cannot change it.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@shopify',
  'lucide',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile-app'],
    testMatch: ['**/*.test.jsx'],
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test' : '\\.ios\\.test'],
    setupFilesAfterEnv: ['<rootDir>/mobile-app/testing/jestSetup.js'],
    // Metro resolves these two to their sources. Their CommonJS builds load every native module.
    moduleNameMapper: {
      '^(@gorhom/bottom-sheet|react-native-sortables)$': '<rootDir>/node_modules/$1/src',
      // Likewise. In its CommonJS build, Babel does not recognise the gesture callbacks as worklets.
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/$1',
    },
    fakeTimers: { enableGlobally: true },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
