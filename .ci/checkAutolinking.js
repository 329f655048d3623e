// Fails when a dependency with native code is missing from a platform's autolinking configuration.
const assert = require('node:assert/strict');
const {execSync} = require('node:child_process');
const {readdirSync} = require('node:fs');
const {dependencies} = require('../package.json');

const IOS_ONLY_PACKAGES = ['@invertase/react-native-apple-authentication'];

const config = JSON.parse(execSync('npx react-native config'));
const nativePackages = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

for (const platform of ['ios', 'android']) {
  const expectedPackages = nativePackages.filter(
    name => platform === 'ios' || !IOS_ONLY_PACKAGES.includes(name),
  );
  const linkedPackages = nativePackages.filter(
    name => config.dependencies[name]?.platforms[platform],
  );
  assert.ok(config.project[platform], `the ${platform} project was not found`);
  assert.deepEqual(linkedPackages, expectedPackages);
  console.log(`${platform}: ${linkedPackages.length} packages are autolinked`);
}
