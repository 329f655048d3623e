import importPlugin from 'eslint-plugin-import';
import {defineConfig} from 'eslint/config';
import {readdirSync} from 'node:fs';
import typescriptEslint from 'typescript-eslint';

const BASE_MODULES = ['memberships', 'notifications'];
const COMPOSING_MODULES = ['nightSnapshots', 'stats', 'accounts'];
const featureModules = readdirSync(
  new URL('src/modules', import.meta.url),
).filter(name => ![...COMPOSING_MODULES, 'index.ts'].includes(name));

function getModulePaths(names) {
  return names.map(name => `./src/modules/${name}`);
}

export default defineConfig(
  {ignores: ['dist', 'var']},
  typescriptEslint.configs.recommended,
  {
    files: ['{src,dev,bench}/**/*.ts'],
    extends: [
      typescriptEslint.configs.recommendedTypeChecked,
      importPlugin.flatConfigs.typescript,
    ],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      // A Drizzle statement is a thenable that does nothing without run().
      '@typescript-eslint/no-floating-promises': [
        'error',
        {checkThenables: true},
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:matches([callee.name=/Transaction$/], [callee.property.name="transaction"]) > :function[async=true]',
          message:
            'Transactions are synchronous; statements after an await commit outside them.',
        },
      ],
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {target: './src', from: ['./dev', './test', './bench']},
            {target: './src/db', from: './src/modules'},
            {
              target: getModulePaths(BASE_MODULES),
              from: './src/modules',
              except: BASE_MODULES,
            },
            {
              target: getModulePaths(featureModules),
              from: getModulePaths(COMPOSING_MODULES),
            },
            {
              target: './src/modules/*/queries.ts',
              from: './src/modules/*/{service,routes}.ts',
            },
            {
              target: './src/modules/*/service.ts',
              from: './src/modules/*/routes.ts',
            },
          ],
        },
      ],
    },
  },
);
