import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../src/adapters/smtpMailer.js';
import { requireSmtpTls } from '../src/config/connectionUrls.js';
import { createCertificate } from './support/certificate.js';

let key;
let cert;

beforeAll(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'goldcrest-tls-'));
  const { keyPath, certificatePath } = await createCertificate(directory);
  key = await readFile(keyPath, 'utf8');
  cert = await readFile(certificatePath, 'utf8');
  await rm(directory, { recursive: true });
});

/** Sends to a loopback server with the settings of a remote one. Returns how the message arrived. */
async function sendEmail({ hasTls, parameters = {} }) {
  let outcome = 'not sent';
  const server = new SMTPServer({
    key,
    cert,
    disabledCommands: hasTls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      outcome = session.secure ? 'encrypted' : 'unencrypted';
      stream.on('end', callback).resume();
    },
  }).on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => server.close());

  const url = new URL(
    requireSmtpTls(
      `smtp://smtp.example.org?${new URLSearchParams(parameters)}`,
    ),
  );
  url.host = `127.0.0.1:${listener.address().port}`;
  await createSmtpMailer({
    smtpUrl: url.href,
    mailFrom: 'no-reply@example.org',
    publicUrl: 'https://example.org',
  })
    .send({ recipient: 'dana@example.com', subject: 'Code', text: '123456' })
    .catch(() => {});
  return outcome;
}

test('a remote server with STARTTLS gets the message encrypted', async () => {
  expect(
    await sendEmail({ hasTls: true, parameters: { 'tls.ca': cert } }),
  ).toBe('encrypted');
});

test('a remote server with an untrusted certificate gets no message', async () => {
  expect(await sendEmail({ hasTls: true })).toBe('not sent');
});

test('a remote server without STARTTLS gets no message', async () => {
  expect(await sendEmail({ hasTls: false })).toBe('not sent');
});

test('requireTLS=false allows a remote server without STARTTLS', async () => {
  expect(
    await sendEmail({ hasTls: false, parameters: { requireTLS: false } }),
  ).toBe('unencrypted');
});
