// A computer shows no keyboard, so a test says how high a phone's would stand with a `keyboard` event.
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import type { Keyboard } from '@/src/device/keyboard';

export const keyboard: Keyboard = {
  Provider: Fragment,
  ScrollView,
  AvoidingView: View,
  height: () => Number(document.body.dataset.keyboard ?? 0),
  onChange(listener) {
    addEventListener('keyboard', listener);
    return () => removeEventListener('keyboard', listener);
  },
};
