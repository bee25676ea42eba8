// Builds both release bundles into output/bundles and checks everything that needs no phone SDK.
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { assertEmpty } from './bundleChecks/assertEmpty.js';
import {
  checkAndroidPermissions,
  checkAutolinking,
} from './bundleChecks/nativeLibraries.js';
import {
  checkNativeSources,
  checkXcodeSources,
} from './bundleChecks/nativeProjects.js';
import { checkReleaseContents } from './bundleChecks/releaseContents.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = 'output/bundles';
const PLATFORMS = ['ios', 'android'];
const REACT_NATIVE_DIRECTORY = 'node_modules/react-native';
const REACT_NATIVE_CLI = `${REACT_NATIVE_DIRECTORY}/cli.js`;
const CODEGEN_SCRIPT = `${REACT_NATIVE_DIRECTORY}/scripts/generate-codegen-artifacts.js`;
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
// These bundles are only inspected, so the host is a reserved name that never resolves.
const API_URL = process.env.GOLDCREST_API_URL ?? 'https://goldcrest.invalid';

/** Runs a program and returns its standard output. A failure's message includes its standard error. */
function runProgram(program, args) {
  return execFileSync(program, args, {
    encoding: 'utf8',
    env: { ...process.env, GOLDCREST_API_URL: API_URL },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkNativeLibraries() {
  const { dependencies } = JSON.parse(
    runProgram(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );
  const libraries = Object.values(dependencies);
  checkAutolinking(libraries, PLATFORMS);
  console.log(`autolinking: ${libraries.length} libraries on both platforms`);

  checkAndroidPermissions(libraries);
  console.log('permissions: the app keeps or removes each library permission');
}

function checkNativeProjects() {
  checkNativeSources();
  checkXcodeSources();
  console.log('native projects: no known launch, build or permission fault');
}

function checkCodegen() {
  const startTime = Date.now();
  runProgram(process.execPath, [
    CODEGEN_SCRIPT,
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${path.resolve(OUTPUT_DIRECTORY, 'codegen')}`,
    // React Native's own specifications are otherwise generated into its package.
    '--forceOutputPath',
  ]);
  assertEmpty(
    readdirSync(REACT_NATIVE_DIRECTORY, { recursive: true }).filter(
      filePath =>
        statSync(path.join(REACT_NATIVE_DIRECTORY, filePath)).mtimeMs >=
        startTime,
    ),
    `Files that codegen wrote into ${REACT_NATIVE_DIRECTORY}`,
  );
  console.log('codegen: all native specifications parse');
}

function compileBytecode(platform, bundlePath) {
  const hostName = `${process.platform}-${process.arch}`;
  if (!HERMESC_PATHS[hostName]) {
    console.warn(`${platform}: NOT compiled; hermesc has no ${hostName} build`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(
    path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[hostName]),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  console.log(`${platform}: ${formatFileSize(bytecodePath)} of bytecode`);
}

function buildBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(directory, { recursive: true });
  runProgram(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  ]);

  const modulePaths = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  checkReleaseContents({
    apiUrl: API_URL,
    code: readFileSync(bundlePath, 'utf8'),
    modulePaths,
  });
  console.log(
    `${platform}: ${modulePaths.length} modules, ${formatFileSize(bundlePath)}; ` +
      'none from dev/ or react-native-web, and no demo login',
  );
  compileBytecode(platform, bundlePath);
}

try {
  process.chdir(PROJECT_DIRECTORY);
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  checkNativeProjects();
  checkNativeLibraries();
  checkCodegen();
  PLATFORMS.forEach(buildBundle);
} catch (error) {
  console.error([error.stdout, error.message].filter(Boolean).join('\n'));
  process.exitCode = 1;
}
