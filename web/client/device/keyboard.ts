// A computer shows no keyboard of its own, so these make no room for one.
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import type { Keyboard } from '@/src/device/keyboard';

export const keyboard: Keyboard = { Provider: Fragment, ScrollView, Footer: Fragment, AvoidingView: View };
