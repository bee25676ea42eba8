import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  displayNameSchema,
  emailSchema,
  idSchema,
  instantSchema,
} from './fields.js';

export const userSchema = z
  .object({
    id: idSchema,
    email: emailSchema,
    displayName: displayNameSchema.nullable(),
  })
  .openapi('User');

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .openapi('SignInResult');

export const passkeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema.nullable(),
  })
  .openapi('Passkey');

export const passkeyOptionsSchema = z
  .object({ challengeId: idSchema, options: z.record(z.string(), z.unknown()) })
  .openapi('PasskeyOptions');

// WebAuthn limits a credential id to 1,023 bytes, which is 1,364 characters in base64url.
const credentialIdSchema = createTextSchema(1364).min(1);

// iOS omits `transports`, `authenticatorAttachment` and `clientExtensionResults`.
function createCredentialSchema(responseFields) {
  return z.object({
    id: credentialIdSchema,
    rawId: credentialIdSchema,
    type: z.literal('public-key').default('public-key'),
    response: z.object({ clientDataJSON: z.string(), ...responseFields }),
  });
}

export const registrationCredentialSchema = createCredentialSchema({
  attestationObject: z.string(),
  transports: z.array(createTextSchema(32)).max(16).nullish(),
}).openapi('RegistrationCredential');

export const authenticationCredentialSchema = createCredentialSchema({
  authenticatorData: z.string(),
  signature: z.string(),
  userHandle: z.string().nullish(),
}).openapi('AuthenticationCredential');
