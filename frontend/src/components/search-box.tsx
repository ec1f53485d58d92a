// The search field above a list.
import { type ReactElement, startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { space } from '@/src/theme/tokens';
import { useTextScale } from '@/src/theme/use-text-scale';
import { Icon } from './icon';
import { InputBox } from './input-box';
import { KeyboardRoom } from './keyboard-room';
import { Touchable } from './touchable';

export interface Search {
  /** The box watches this by itself, so that a key shows before the list has been drawn again. */
  box: StoreApi<{ text: string; focused: boolean }>;
  /** What is in the box. */
  text: string;
  setText: (text: string) => void;
  /** What to look for. */
  q: string | undefined;
}

const PAUSE_MS = 200;

/** The server is asked once typing has paused. Records that are `onPhone` are searched at every key. */
export function useSearch({ onPhone = false } = {}): Search {
  'use memo';
  const [box] = useState(() => createStore(() => ({ text: '', focused: false })));
  const [text, follow] = useState('');
  const [atPause, setAtPause] = useState<string>();
  const typed = text.trim() || undefined;
  useEffect(() => {
    if (onPhone) return;
    const timer = setTimeout(() => setAtPause(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onPhone]);

  function setText(next: string): void {
    box.setState({ text: next });
    if (onPhone && next) startTransition(() => follow(next));
    else follow(next);
  }

  return { box, text, setText, q: onPhone ? typed : atPause };
}

export function SearchBox({ search, placeholder }: { search: Search; placeholder?: string }): ReactElement {
  'use memo';
  const { t } = useTranslation();
  const { box, setText } = search;
  const text = useStore(box, (state) => state.text);
  const typedInto = text !== '';
  const roomy = useTextScale() <= 1;
  return (
    <InputBox
      label={t('search')}
      placeholder={(roomy && placeholder) || t('search')}
      value={text}
      onChangeText={setText}
      onFocus={() => box.setState({ focused: true })}
      onBlur={() => box.setState({ focused: false })}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" size={18} ink="faint" />}
      after={
        typedInto && (
          <Touchable aria-label={t('clearSearch')} onPress={() => setText('')} style={styles.clear}>
            <Icon name="close-circle" size={18} />
          </Touchable>
        )
      }
    />
  );
}

/** Goes under the list, which then ends at the keyboard during a search and draws no rows behind it. */
export function SearchRoom({ search }: { search: Search }): ReactElement | false {
  'use memo';
  return useStore(search.box, ({ focused }) => focused) && <KeyboardRoom />;
}

const styles = StyleSheet.create({
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -space.md },
});
