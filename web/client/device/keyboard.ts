// A computer's keyboard. It takes no room on the screen, and its keys can be heard anywhere in the page.
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import type { Keyboard } from '@/src/device/keyboard';

function nameOf({ key, code, ctrlKey, metaKey, altKey }: KeyboardEvent): string {
  if (altKey) return `Alt+${key}`;
  // A Hindi layout gives its own letter for the K key.
  return ctrlKey || metaKey ? `Ctrl+${/^Key(.)$/.exec(code)?.[1] ?? key}` : key;
}

const listen: Keyboard['listen'] = (listener) => {
  function hear(event: KeyboardEvent): void {
    // Chrome's autofill sends a keydown with no key.
    if (!event.key || document.querySelector('[aria-modal=true]')) return;
    const inField = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
    if (!listener({ name: nameOf(event), inField })) return;
    event.preventDefault();
    event.stopPropagation();
  }
  // A text field stops its keys from bubbling, so they are heard on their way down.
  window.addEventListener('keydown', hear, true);
  return () => window.removeEventListener('keydown', hear, true);
};

export const keyboard: Keyboard = {
  listen,
  Provider: Fragment,
  ScrollView,
  Footer: Fragment,
  AvoidingView: View,
};
