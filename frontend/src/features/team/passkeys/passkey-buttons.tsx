// The buttons that make a passkey and sign in with one. Neither shows on a phone that has no passkeys.
import type { SignedIn } from '@pedhi/core/api/team/accounts';
import { passkeyApi } from '@pedhi/core/api/team/passkeys';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useWrite } from '@/src/api/use-write';
import { Button, type ButtonProps } from '@/src/components/button';
import { useToast } from '@/src/components/toast';
import { useDevice } from '@/src/device/device';
import { thisDeviceName } from '@/src/features/team/accounts/device-name';

export function AddPasskeyButton(look: Pick<ButtonProps, 'grow'>): ReactElement | null {
  const { t } = useTranslation('accounts');
  const { passkeys } = useDevice();
  const api = useApi();
  const write = useWrite();
  const toast = useToast();

  async function add(): Promise<void> {
    const options = await api.call(passkeyApi.beginPasskey, {});
    const credential = await passkeys.create(options).catch(() => toast(t('passkey.notMade'), 'warning'));
    if (!credential) return;
    await write(passkeyApi.addPasskey, {
      challenge: options.challenge,
      credential,
      deviceName: thisDeviceName(),
    });
    toast(t('passkey.added'));
  }

  if (!passkeys.supported) return null;
  return (
    <Button {...look} compact kind="second" icon="finger-print" label={t('passkey.add')} onPress={add} />
  );
}

export function PasskeySignInButton({
  onSignedIn,
}: {
  onSignedIn: (answer: SignedIn) => Promise<void>;
}): ReactElement | null {
  const { t } = useTranslation('accounts');
  const { passkeys } = useDevice();
  const api = useApi();
  const toast = useToast();

  async function signIn(): Promise<void> {
    const options = await api.call(passkeyApi.beginPasskeySignIn, {});
    const credential = await passkeys.get(options).catch(() => toast(t('passkey.notFound'), 'warning'));
    if (!credential) return;
    const proof = { challenge: options.challenge, credential, deviceName: thisDeviceName() };
    await onSignedIn(await api.call(passkeyApi.signInWithPasskey, proof));
  }

  if (!passkeys.supported) return null;
  return <Button kind="second" icon="finger-print" label={t('passkey.use')} onPress={signIn} />;
}
