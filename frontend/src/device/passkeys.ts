// The phone's passkeys.
export type Passkeys = object;
