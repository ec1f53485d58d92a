// What this phone is called in the lists of signed-in devices and passkeys.
import { deviceName, MAX_DEVICE_NAME } from '@pedhi/core/api/team/accounts';
import Constants from 'expo-constants';

/** A name that the server would refuse is left out, so that it cannot stop a sign-in. */
export function thisDeviceName(): string | null | undefined {
  return deviceName.safeParse(Constants.deviceName?.slice(0, MAX_DEVICE_NAME)).data;
}
