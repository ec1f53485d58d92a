// The keyboard by react-native-keyboard-controller, since an edge-to-edge Android window does not resize for it.
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardEvents,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
import type { Keyboard } from '../keyboard';

const ROOM_FOR_ERROR = 48;

export const keyboard: Keyboard = {
  Provider: ({ children }) => <KeyboardProvider>{children}</KeyboardProvider>,
  ScrollView: ({ footerHeight = 0, ...props }) => (
    <KeyboardAwareScrollView bottomOffset={footerHeight + ROOM_FOR_ERROR} {...props} />
  ),
  AvoidingView: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
  height: () => (KeyboardController.isVisible() ? KeyboardController.state().height : 0),
  onChange(listener) {
    const listening = (['keyboardWillShow', 'keyboardDidHide'] as const).map((event) =>
      KeyboardEvents.addListener(event, listener),
    );
    return () => listening.forEach((subscription) => subscription.remove());
  },
};
