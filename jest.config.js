// A zone with daylight saving time, so that results do not depend on the machine.
process.env.TZ = 'America/New_York';

/** Packages that ship only ES modules or untranspiled source. Each entry is a prefix of the package name. */
const TRANSPILED_PACKAGES = [
  '@expo',
  '@lodev09',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'immer',
  'irregular-plurals',
  'lucide-react-native',
  'nanoid',
  'plur',
  'react-native',
  'standard-navigation',
];

const sharedConfig = {
  testPathIgnorePatterns: ['/node_modules/'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|dist|dev/dist)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^expo-crypto$': '<rootDir>/test/mocks/expo-crypto.ts' },
};

function createScreenProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }];
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: { ...transform, '\\.mjs$': babelTransform },
    setupFilesAfterEnv: ['<rootDir>/test/setup-screens.ts'],
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      '^react-native-reanimated/mock$': '<rootDir>/test/mocks/reanimated.ts',
    },
  };
}

module.exports = {
  // A worker retains the modules of each screen test, and would otherwise grow to the heap limit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'lib',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': 'babel-jest' },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
