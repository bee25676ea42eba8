import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { addMinutes } from '../domain/time.js';
import { ApiError } from '../errors.js';
import {
  consumeChallenge,
  deletePasskeyRow,
  findPasskeys,
  insertChallenge,
  insertPasskey,
  updatePasskey,
} from '../repositories/passkeyRepository.js';
import { getUser } from './accounts.js';
import { createSession } from './sessions.js';

const CHALLENGE_LIFETIME_MINUTES = 5;

// ES256 and RS256, which iOS and Android implement.
const SUPPORTED_ALGORITHM_IDS = [-7, -257];

function getRelyingPartyId(config) {
  return new URL(config.publicUrl).hostname;
}

/** iOS reports `https://<domain>` as its origin, and Android the hash of its signing certificate. */
function listExpectedOrigins(config) {
  const androidOrigins = config.androidCertificateFingerprints.map(
    fingerprint => {
      const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
      return `android:apk-key-hash:${hash.toString('base64url')}`;
    },
  );
  return [
    new URL(config.publicUrl).origin,
    `https://${getRelyingPartyId(config)}`,
    ...androidOrigins,
  ];
}

function serializePasskey({ id, name, createdAt, lastUsedAt }) {
  return { id, name, createdAt, lastUsedAt };
}

async function storeChallenge(dependencies, options, userId) {
  const challengeId = await insertChallenge(dependencies, {
    userId,
    challenge: options.challenge,
    expiresAt: addMinutes(
      dependencies.clock.getNow(),
      CHALLENGE_LIFETIME_MINUTES,
    ),
  });
  return { challengeId, options };
}

/** Deletes the challenge, so that it works once, and verifies `credential` against it. */
async function verifyCredential(
  dependencies,
  { challengeId, userId, credential },
  verify,
) {
  const { clock, config } = dependencies;
  const challenge = await consumeChallenge(
    dependencies,
    { challengeId, userId },
    clock.getNow(),
  );
  if (!challenge) {
    throw new ApiError('passkey_rejected');
  }
  // The library throws a plain Error for every malformed or mismatched response.
  const verification = await verify({
    response: { ...credential, clientExtensionResults: {} },
    expectedChallenge: challenge,
    expectedOrigin: listExpectedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
    requireUserVerification: true,
  }).catch(() => null);
  if (!verification?.verified) {
    throw new ApiError('passkey_rejected');
  }
  return verification;
}

/** Returns `{challengeId, options}` for creating a passkey. */
export async function startPasskeyRegistration(dependencies, userId) {
  const user = await getUser(dependencies, userId);
  const passkeys = await findPasskeys(dependencies, { userId });
  const options = await generateRegistrationOptions({
    rpName: 'Goldcrest',
    rpID: getRelyingPartyId(dependencies.config),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName ?? user.email,
    excludeCredentials: passkeys.map(({ credentialId, transports }) => ({
      id: credentialId,
      transports,
    })),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
    supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
  });
  return storeChallenge(dependencies, options, userId);
}

/** Verifies and stores a new passkey, and returns it. */
export async function finishPasskeyRegistration(
  dependencies,
  userId,
  { challengeId, credential, name },
) {
  const { registrationInfo } = await verifyCredential(
    dependencies,
    { challengeId, userId, credential },
    expectations =>
      verifyRegistrationResponse({
        ...expectations,
        supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
      }),
  );
  const { id, publicKey, counter, transports } = registrationInfo.credential;
  const passkey = await insertPasskey(dependencies, {
    userId,
    credentialId: id,
    publicKey: Buffer.from(publicKey),
    counter,
    transports: transports ?? [],
    name,
    createdAt: dependencies.clock.getNow(),
  });
  if (!passkey) {
    throw new ApiError('passkey_rejected', {
      message: 'This passkey has already been added.',
    });
  }
  return serializePasskey(passkey);
}

/** Returns `{challengeId, options}` for signing in with a discoverable passkey. */
export async function startPasskeyAuthentication(dependencies) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(dependencies.config),
    userVerification: 'required',
  });
  return storeChallenge(dependencies, options, null);
}

/** Verifies an assertion and returns `{token, user}`. */
export async function finishPasskeyAuthentication(
  dependencies,
  { challengeId, credential, deviceToken },
) {
  const [passkey] = await findPasskeys(dependencies, {
    credentialId: credential.id,
  });
  if (!passkey) {
    throw new ApiError('passkey_rejected');
  }
  const { authenticationInfo } = await verifyCredential(
    dependencies,
    { challengeId, userId: null, credential },
    expectations =>
      verifyAuthenticationResponse({
        ...expectations,
        credential: {
          id: passkey.credentialId,
          publicKey: passkey.publicKey,
          counter: Number(passkey.counter),
        },
      }),
  );
  await updatePasskey(dependencies, passkey.id, {
    counter: authenticationInfo.newCounter,
    lastUsedAt: dependencies.clock.getNow(),
  });
  return createSession(dependencies, {
    user: await getUser(dependencies, passkey.userId),
    deviceToken,
  });
}

/** Returns the user's passkeys, oldest first. */
export async function listPasskeys(dependencies, userId) {
  const passkeys = await findPasskeys(dependencies, { userId });
  return passkeys.map(serializePasskey);
}

/** Deletes one of the user's passkeys. Throws `not_found`. */
export async function deletePasskey(dependencies, userId, passkeyId) {
  if (!(await deletePasskeyRow(dependencies, { userId, passkeyId }))) {
    throw new ApiError('not_found', {
      message: 'This passkey has already been removed.',
    });
  }
}
