// Builds the release bundles into build/, compiles them to Hermes bytecode and checks the result.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, relative, sep } from 'node:path';

const MAX_BYTECODE_BYTES = 4_800_000;
const FORBIDDEN_MODULE_PATTERNS = [/^(dev|test)\//, /node_modules\/(sql\.js|react-native-web)\//];
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function runCommand(executablePath, commandArguments) {
  execFileSync(executablePath, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle(platform, bundlePath, sourceMapPath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also skip minification when the target is Hermes.
    '--minify=false',
    `--assets-dest=${dirname(bundlePath)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
}

function compileBytecode(bundlePath, bytecodePath) {
  // As in both release builds, -output-source-map moves the debug information out of the bytecode.
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(HERMESC_PATHS[process.platform], [...flags, '-out', bytecodePath, bundlePath]);
}

function findForbiddenModules(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(sourcePath => relative('.', sourcePath).replaceAll(sep, '/'))
    .filter(modulePath => FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)));
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkBundle(platform) {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${outputDirectory}/index.bundle.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  buildBundle(platform, bundlePath, sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const bundleSize = formatMegabytes(statSync(bundlePath).size);
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(`${platform}: bundle ${bundleSize}, bytecode ${formatMegabytes(bytecodeBytes)}`);

  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    reportFailure(`${platform}: bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }
  for (const modulePath of findForbiddenModules(sourceMapPath)) {
    reportFailure(`${platform}: bundle contains the development-only module ${modulePath}`);
  }
}

checkBundle('ios');
checkBundle('android');
