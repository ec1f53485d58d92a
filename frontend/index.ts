// The phone app's entry point.
import { expoDevice } from './src/device/expo/expo-device';
import { start } from './src/start';

start(expoDevice());
