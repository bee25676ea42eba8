import { join } from 'node:path';
import { runProgram } from './serverProcess.js';

/** Writes a self-signed certificate for localhost into `directory`. Returns `{keyPath, certificatePath}`. */
export async function createCertificate(directory, processOptions) {
  const keyPath = join(directory, 'server.key');
  const certificatePath = join(directory, 'server.crt');
  const subjectArguments = [
    '-subj',
    '/CN=localhost',
    '-addext',
    'subjectAltName=DNS:localhost,IP:127.0.0.1',
  ];
  await runProgram(
    'openssl',
    [
      'req',
      '-x509',
      '-newkey',
      'ed25519',
      '-nodes',
      '-keyout',
      keyPath,
      '-out',
      certificatePath,
      ...subjectArguments,
    ],
    processOptions,
  );
  return { keyPath, certificatePath };
}
