// Passkeys by the browser's own WebAuthn.
import type { Assertion, NewCredential } from '@pedhi/core/api/team/passkeys';
import type { Passkeys } from '@/src/device/passkeys';

async function answerTo<Answer>(prompt: Promise<Credential | null>): Promise<Answer | null> {
  try {
    return ((await prompt) as PublicKeyCredential).toJSON() as Answer;
  } catch (fault) {
    if ((fault as Error).name === 'NotAllowedError') return null;
    throw fault;
  }
}

export const passkeys: Passkeys = {
  // WebAuthn is missing from a page served by plain http on a network address.
  supported: typeof globalThis.PublicKeyCredential?.parseCreationOptionsFromJSON === 'function',
  create: (options) =>
    answerTo<NewCredential>(
      navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) }),
    ),
  get: (options) =>
    answerTo<Assertion>(
      navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) }),
    ),
};
