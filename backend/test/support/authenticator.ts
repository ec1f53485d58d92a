// A passkey in software, which answers the server as a phone's would.
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import type {
  Assertion,
  CreationOptions,
  NewCredential,
  RequestOptions,
} from '@pedhi/core/api/team/passkeys';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];
const sha256 = (data: string): Buffer => createHash('sha256').update(data).digest();
const encode = (bytes: string | Uint8Array): string => Buffer.from(bytes).toString('base64url');
const clientData = (type: string, challenge: string, origin: string): string =>
  JSON.stringify({ type, challenge, origin });
const header = (rpId: string, flags: number): Buffer =>
  Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

interface SoftPasskey {
  create(
    options: CreationOptions,
    quirks?: { origin?: string; fmt?: string },
  ): { challenge: string; credential: NewCredential };
  get(
    options: RequestOptions,
    quirks?: { origin?: string; unlocked?: boolean },
  ): { challenge: string; credential: Assertion };
}

export function softPasskey(ownOrigin: string): SoftPasskey {
  const id = randomBytes(16);
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    create({ challenge, rp }, { origin = ownOrigin, fmt = 'none' } = {}) {
      const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
      const cose = new Map<number, number | Buffer>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]);
      const keyData = [Buffer.alloc(16), Buffer.from([0, id.length]), id, isoCBOR.encode(cose)];
      const authData = Buffer.concat([header(rp.id, PRESENT | VERIFIED | HAS_KEY), ...keyData]);
      const response = {
        clientDataJSON: encode(clientData('webauthn.create', challenge, origin)),
        attestationObject: encode(
          isoCBOR.encode(new Map(Object.entries({ fmt, attStmt: new Map(), authData }))),
        ),
      };
      return { challenge, credential: { id: encode(id), response } };
    },

    get({ challenge, rpId }, { origin = ownOrigin, unlocked = true } = {}) {
      const asked = clientData('webauthn.get', challenge, origin);
      const data = header(rpId, unlocked ? PRESENT | VERIFIED : PRESENT);
      const response = {
        clientDataJSON: encode(asked),
        authenticatorData: encode(data),
        signature: encode(sign('sha256', Buffer.concat([data, sha256(asked)]), privateKey)),
      };
      return { challenge, credential: { id: encode(id), response } };
    },
  };
}
