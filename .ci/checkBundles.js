// Checks the output of `npm run bundle`: the size of its Hermes bytecode, and the files that it contains.
const {execFileSync} = require('node:child_process');
const {readFileSync, statSync} = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 4_000_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|server)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin'};
const hermescPath = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

/** Uses the flags of the native release builds, and returns the bytecode's path. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function findForbiddenSources(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative(process.cwd(), source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const platform of ['ios', 'android']) {
  const bundlePath = `build/${platform}.jsbundle`;
  const byteCount = statSync(compileBytecode(bundlePath)).size;
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    reportFailure(
      `${platform}: the bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`,
    );
  }
  for (const source of findForbiddenSources(bundlePath)) {
    reportFailure(`${platform}: the release bundle contains ${source}`);
  }
}
