// The keyboard by react-native-keyboard-controller, since an edge-to-edge Android window does not resize for it.
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
import type { Keyboard } from '../keyboard';

const ROOM_FOR_ERROR = 48;

export const keyboard: Keyboard = {
  Provider: ({ children }) => <KeyboardProvider>{children}</KeyboardProvider>,
  ScrollView: (props) => <KeyboardAwareScrollView bottomOffset={ROOM_FOR_ERROR} {...props} />,
  AvoidingView: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
};
