const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@fortawesome',
  'uuid',
  'd3-[a-z-]+',
  'internmap',
  'supercluster',
  'kdbush',
];

function defineProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    roots: ['<rootDir>/src', '<rootDir>/domain', '<rootDir>/test'],
    testMatch,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup.js',
    ],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Component tests and native adapters run once per platform; everything else runs once.
  projects: [
    defineProject('ios', ['**/*.test.{ts,tsx}']),
    defineProject('android', [
      '**/*.test.tsx',
      '**/services/native/**/*.test.ts',
    ]),
  ],
};
