const {readdirSync} = require('node:fs');
const path = require('node:path');

const SHARED_FEATURES = ['shared', 'Venues', 'Members'];
const EMBEDDED_FEATURES = {Nights: ['Stops', 'Invites', 'Discover']};

const featureZones = readdirSync(path.join(__dirname, 'src/components')).map(
  feature => ({
    target: `./src/components/${feature}`,
    from: './src/components',
    except:
      feature === 'shared'
        ? [feature]
        : [
            ...new Set([
              feature,
              ...SHARED_FEATURES,
              ...(EMBEDDED_FEATURES[feature] ?? []),
            ]),
          ],
    message: 'Features meet through navigation.',
  }),
);

const layerZones = [
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './test', './e2e', './server'],
  },
  {
    target: [
      './App.tsx',
      './src/!(services)/**/*',
      './src/services/*.ts',
      './src/services/!(native)/**/*',
    ],
    from: './src/services/native',
    message: 'Only index.js imports native adapters.',
  },
  {target: ['./src/hooks', './src/context'], from: './src/components'},
  {
    target: ['./src/services/*.ts', './src/services/!(native)/**/*'],
    from: ['./src/components', './src/hooks', './src/context'],
  },
  {target: './src/utils', from: './src', except: ['utils']},
  {target: './domain', from: ['./src', './server', './node_modules']},
];

const MISSING_IN_HERMES =
  'Hermes or React Native lacks it, or implements it incorrectly.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    '!.ci',
    'ios/',
    'vendor/',
    'server/',
    'build/',
    'src/services/api/generated.ts',
  ],
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['index.js', 'App.tsx', 'src/**', 'domain/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {zones: [...featureZones, ...layerZones]},
        ],
        'no-restricted-globals': [
          'error',
          ...[
            'structuredClone',
            'TextDecoder',
            'URL',
            'URLSearchParams',
            'document',
            'localStorage',
          ].map(name => ({name, message: MISSING_IN_HERMES})),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'groupBy', 'formatToParts', 'tz'].map(property => ({
            property,
            message: MISSING_IN_HERMES,
          })),
          ...[
            'DisplayNames',
            'ListFormat',
            'Locale',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: MISSING_IN_HERMES,
          })),
        ],
      },
    },
    {
      files: ['App.tsx', '{src,domain,dev}/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {files: ['test/**'], env: {jest: true}},
    {
      files: ['dev/**'],
      rules: {'react-native/no-inline-styles': 'off', 'no-alert': 'off'},
    },
  ],
};
