import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const ATTESTED_CREDENTIAL = 0x40;

function computeSha256(data) {
  return createHash('sha256').update(data).digest();
}

/** Returns an EC2 P-256 key for ES256 in COSE format. */
function encodePublicKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** Returns a WebAuthn authenticator with one ES256 key. Like iOS, it omits optional properties. */
export function createSoftwareAuthenticator({
  origin = 'http://localhost:5173',
  isUserVerified = true,
} = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');
  const flags = USER_PRESENT + (isUserVerified ? USER_VERIFIED : 0);

  const encodeClientData = (type, challenge) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const encodeHeader = (rpId, headerFlags) =>
    Buffer.concat([
      computeSha256(rpId),
      Buffer.from([headerFlags, 0, 0, 0, 0]),
    ]);

  function toCredential(response) {
    const entries = Object.entries(response).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString('base64url'),
    ]);
    return {
      id,
      rawId: id,
      type: 'public-key',
      response: Object.fromEntries(entries),
    };
  }

  return {
    credentialId: id,

    createCredential({ rp, challenge }) {
      const aaguid = Buffer.alloc(16);
      const authData = Buffer.concat([
        encodeHeader(rp.id, flags + ATTESTED_CREDENTIAL),
        aaguid,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodePublicKey(publicKey),
      ]);
      return toCredential({
        clientDataJSON: encodeClientData('webauthn.create', challenge),
        attestationObject: isoCBOR.encode(
          new Map([
            ['fmt', 'none'],
            ['attStmt', new Map()],
            ['authData', authData],
          ]),
        ),
      });
    },

    getCredential({ rpId, challenge }) {
      const clientDataJSON = encodeClientData('webauthn.get', challenge);
      const authenticatorData = encodeHeader(rpId, flags);
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, computeSha256(clientDataJSON)]),
        privateKey,
      );
      return toCredential({ clientDataJSON, authenticatorData, signature });
    },
  };
}

/** Returns the body of a registration by `authenticator`, for a new challenge of `client`. */
export async function buildRegistration(client, authenticator) {
  const { body } = await client.request(
    'POST',
    '/auth/passkey/registration-options',
  );
  return {
    challengeId: body.challengeId,
    credential: authenticator.createCredential(body.options),
    name: 'Phone',
  };
}

/** Returns the body of a sign-in by `authenticator`, for a new challenge. */
export async function buildAuthentication(client, authenticator) {
  const { body } = await client.request(
    'POST',
    '/auth/passkey/authentication-options',
  );
  return {
    challengeId: body.challengeId,
    credential: authenticator.getCredential(body.options),
    deviceToken: crypto.randomUUID(),
  };
}
