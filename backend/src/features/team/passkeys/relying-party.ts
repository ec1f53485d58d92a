// Checks that a passkey answered this server's domain, as reached from the web, the iOS app or the Android app.
import type { Assertion, NewCredential } from '@pedhi/core/api/team/passkeys';
import type * as WebAuthn from '@simplewebauthn/server';
import type { Settings } from '../../../settings.ts';

/** ES256 and RS256, which between them every phone and desktop has. */
export const ALGORITHMS = [-7, -257];

const ENVELOPE = { type: 'public-key', clientExtensionResults: {} } as const;

interface Key {
  credentialId: string;
  publicKey: Buffer;
  counter: number;
}

/** Loaded on first use, as it takes 30 MB. */
export const webAuthn = (): Promise<typeof WebAuthn> => import('@simplewebauthn/server');

export function relyingParty({ PUBLIC_URL, ANDROID_FINGERPRINTS }: Settings): {
  id: string;
  origins: string[];
} {
  const { hostname, origin } = new URL(PUBLIC_URL);
  const androidOrigins = ANDROID_FINGERPRINTS.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return { id: hostname, origins: [origin, `https://${hostname}`, ...androidOrigins] };
}

/** Null when the credential is not good, which the library mostly says by throwing. */
export async function checkNewCredential(
  settings: Settings,
  challenge: string,
  credential: NewCredential,
): Promise<Key | null> {
  const { id, origins } = relyingParty(settings);
  const { verifyRegistrationResponse } = await webAuthn();
  const { decodeAttestationObject, isoBase64URL } = await import('@simplewebauthn/server/helpers');
  try {
    // No attestation is asked for. Checking certificates sent anyway would have this server fetch addresses written in them.
    const attestation = decodeAttestationObject(isoBase64URL.toBuffer(credential.response.attestationObject));
    if (!['none', 'packed'].includes(attestation.get('fmt')) || attestation.get('attStmt').get('x5c'))
      return null;
    const { registrationInfo } = await verifyRegistrationResponse({
      response: { ...credential, ...ENVELOPE, rawId: credential.id },
      expectedChallenge: challenge,
      expectedOrigin: origins,
      expectedRPID: id,
      supportedAlgorithmIDs: ALGORITHMS,
    });
    if (registrationInfo?.credential.id !== credential.id) return null;
    const { publicKey, counter } = registrationInfo.credential;
    return { credentialId: credential.id, publicKey: Buffer.from(publicKey), counter };
  } catch {
    return null;
  }
}

export async function checkAssertion(
  settings: Settings,
  challenge: string,
  assertion: Assertion,
  key: Key,
): Promise<Pick<Key, 'counter'> | null> {
  const { id, origins } = relyingParty(settings);
  const { verifyAuthenticationResponse } = await webAuthn();
  const result = await verifyAuthenticationResponse({
    response: { ...assertion, ...ENVELOPE, rawId: assertion.id },
    expectedChallenge: challenge,
    expectedOrigin: origins,
    expectedRPID: id,
    credential: { id: key.credentialId, publicKey: new Uint8Array(key.publicKey), counter: key.counter },
  }).catch(() => null);
  return result?.verified ? { counter: result.authenticationInfo.newCounter } : null;
}
