// Keeps fields clear of the on-screen keyboard.
import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export interface Keyboard {
  Provider: ComponentType<PropsWithChildren>;
  /** Scrolls the focused field into view. */
  ScrollView: ComponentType<ScrollViewProps>;
  /** Shrinks to the space that the keyboard leaves. */
  AvoidingView: ComponentType<ViewProps>;
}
