import path from 'node:path';
import { transformSync } from '@babel/core';

const SOURCE = 'export const url = process.env.GOLDCREST_API_URL;';
const originalEnvironment = process.env;

function compileRelease({ apiUrl, fileName = 'buildSettings.js' }) {
  process.env = { ...originalEnvironment, GOLDCREST_API_URL: apiUrl };
  const filename = path.join(__dirname, '..', fileName);
  return transformSync(SOURCE, { envName: 'production', filename }).code;
}

afterEach(() => {
  process.env = originalEnvironment;
});

test('a release inlines GOLDCREST_API_URL', () => {
  expect(compileRelease({ apiUrl: 'https://goldcrest.invalid' })).toContain(
    '"https://goldcrest.invalid"',
  );
});

test('no other file has environment variables inlined', () => {
  const code = compileRelease({
    apiUrl: 'https://goldcrest.invalid',
    fileName: 'limits.js',
  });
  expect(code).toContain('process.env.GOLDCREST_API_URL');
});

test.each([
  undefined,
  '',
  'http://goldcrest.invalid',
  'https://',
  'goldcrest.invalid',
])('a release fails when GOLDCREST_API_URL is %p', apiUrl => {
  expect(() => compileRelease({ apiUrl })).toThrow(
    'requires GOLDCREST_API_URL to be an https:// address',
  );
});
