// The keyboard by react-native-keyboard-controller, since an edge-to-edge Android window does not resize for it.
import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import type { Keyboard } from '../keyboard';

const ROOM_FOR_ERROR = 48;
/** In a lower window, such as a phone held sideways, a footer on the keyboard would cover the field. */
const LEAST_HEIGHT = 600;

function Footer({ children }: PropsWithChildren): ReactElement {
  const { height } = useWindowDimensions();
  const foot = useRef<View>(null);
  // The keyboard covers the dock and the home bar first, so the footer rises by that much less.
  const [below, setBelow] = useState(0);
  const measure = (): void =>
    foot.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setBelow(Math.max(height - pageY, 0)));
  return (
    <>
      <KeyboardStickyView enabled={height >= LEAST_HEIGHT} offset={{ opened: below }}>
        {children}
      </KeyboardStickyView>
      <View ref={foot} collapsable={false} onLayout={measure} />
    </>
  );
}

export const keyboard: Keyboard = {
  Provider: ({ children }) => <KeyboardProvider>{children}</KeyboardProvider>,
  ScrollView: ({ footerHeight = 0, ...props }) => (
    <KeyboardAwareScrollView bottomOffset={footerHeight + ROOM_FOR_ERROR} {...props} />
  ),
  Footer,
  AvoidingView: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
};
