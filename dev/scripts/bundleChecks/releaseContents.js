import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { assertEmpty } from './assertEmpty.js';

const DEMO_DIRECTORY = 'server/dev';
const DEVELOPMENT_ROUTES = ['/dev/mail', '/dev/demo-logins'];
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|e2e|server)\/|(^|\/)(__tests__|node_modules\/(react-native-web|react-dom))\//;

function toProjectPath(modulePath) {
  return path.relative('.', modulePath).replaceAll(path.sep, '/');
}

// Read from the seed's source, so that a new demo login is covered without a change here.
function listDemoLogins() {
  const logins = readdirSync(DEMO_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => readFileSync(path.join(DEMO_DIRECTORY, fileName), 'utf8'))
    .flatMap(source => source.match(/[\w.+-]+@example\.com/g) ?? []);
  if (logins.length === 0) {
    throw new Error(`Found no demo login in ${DEMO_DIRECTORY} to search for`);
  }
  return [...new Set(logins)];
}

/** Throws if a release bundle holds development code or a demo login, or lacks `apiUrl`. */
export function checkReleaseContents({ apiUrl, code, modulePaths }) {
  const projectPaths = modulePaths.map(toProjectPath);
  // Proves that the paths have the form that FORBIDDEN_MODULE_PATTERN expects.
  if (!projectPaths.includes('src/App.js')) {
    throw new Error('The source map does not list src/App.js');
  }
  assertEmpty(
    projectPaths.filter(filePath => FORBIDDEN_MODULE_PATTERN.test(filePath)),
    'Development modules in the release bundle',
  );
  assertEmpty(
    [...listDemoLogins(), ...DEVELOPMENT_ROUTES].filter(text =>
      code.includes(text),
    ),
    'Demo logins or development routes in the release bundle',
  );
  if (!code.includes(apiUrl)) {
    throw new Error(`GOLDCREST_API_URL (${apiUrl}) was not inlined`);
  }
}
