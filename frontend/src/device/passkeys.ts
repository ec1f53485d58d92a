// The phone's passkeys. Each call shows the system's own prompt, and gives null when the user closes it.
import type {
  Assertion,
  CreationOptions,
  NewCredential,
  RequestOptions,
} from '@pedhi/core/api/team/passkeys';

export interface Passkeys {
  supported: boolean;
  create(options: CreationOptions): Promise<NewCredential | null>;
  get(options: RequestOptions): Promise<Assertion | null>;
}
