import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { assertEmpty } from './assertEmpty.js';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

function hasPodspec(packageName) {
  return readdirSync(path.join('node_modules', packageName)).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

function listPermissions(moduleDirectory) {
  const manifestPath = path.join(moduleDirectory, MANIFEST_PATH);
  if (!existsSync(manifestPath)) {
    return [];
  }
  const matches = readFileSync(manifestPath, 'utf8').matchAll(
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  return [...matches].map(([, permission]) => permission);
}

/** Throws unless every dependency that has native code is among the linked `libraries` on all `platforms`. */
export function checkAutolinking(libraries, platforms) {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const nativePackageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  assertEmpty(
    nativePackageNames.flatMap(name => {
      const library = libraries.find(candidate => candidate.name === name);
      return platforms
        .filter(platform => !library?.platforms[platform])
        .map(platform => `${name} (${platform})`);
    }),
    'Native libraries that are not autolinked',
  );
}

/** Throws if one of `libraries` declares a permission that the app's manifest neither keeps nor removes. */
export function checkAndroidPermissions(libraries) {
  const reviewedPermissions = listPermissions('android/app');
  assertEmpty(
    libraries.flatMap(({ name, platforms }) =>
      listPermissions(platforms.android.sourceDir)
        .filter(permission => !reviewedPermissions.includes(permission))
        .map(permission => `${permission} (${name})`),
    ),
    `Permissions to keep or remove in android/app/${MANIFEST_PATH}`,
  );
}
