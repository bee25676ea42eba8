import { AdapterError } from '../../src/adapters/AdapterError';

function createPasskeyError(code) {
  return new AdapterError(code, `Passkey request failed: ${code}`);
}

function toCredential(id, response) {
  return { id, rawId: id, type: 'public-key', response };
}

/**
 * Remembers the credentials that it created. It signs nothing, so only the in-memory API accepts them.
 * `setNextOutcome` takes 'cancelled', 'no_credentials', 'already_registered', 'not_supported' or 'failed'.
 */
export function createFakePasskeyAuthenticator({
  isSupported = true,
  credentialIds: initialCredentialIds = [],
} = {}) {
  const credentialIds = [...initialCredentialIds];
  let nextOutcome = null;

  async function runCeremony(createResult) {
    const outcome = isSupported ? nextOutcome : 'not_supported';
    nextOutcome = null;
    if (outcome === 'cancelled') {
      return null;
    }
    if (outcome) {
      throw createPasskeyError(outcome);
    }
    return createResult();
  }

  return {
    isSupported: () => isSupported,
    createCredential: options =>
      runCeremony(() => {
        const excludedCredentials = options.excludeCredentials ?? [];
        if (excludedCredentials.some(({ id }) => credentialIds.includes(id))) {
          throw createPasskeyError('already_registered');
        }
        const id = `credential-${credentialIds.length + 1}`;
        credentialIds.push(id);
        return toCredential(id, { clientDataJSON: '', attestationObject: '' });
      }),
    getCredential: () =>
      runCeremony(() => {
        if (credentialIds.length === 0) {
          throw createPasskeyError('no_credentials');
        }
        return toCredential(credentialIds.at(-1), {
          clientDataJSON: '',
          authenticatorData: '',
          signature: '',
        });
      }),
    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },
    getCredentialIds: () => [...credentialIds],
  };
}
