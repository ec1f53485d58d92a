// The phone app's entry point.
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { expoDevice } from './src/device/expo/expo-device';
import { start } from './src/start';

start(expoDevice(), require.context('./app', true, /\.tsx$/), GestureHandlerRootView);
