// The search field above a list.
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { space } from '@/src/theme/tokens';
import { useTextScale } from '@/src/theme/use-text-scale';
import { Icon } from './icon';
import { InputBox } from './input-box';
import { Touchable } from './touchable';

export interface Search {
  /** What is in the box. */
  text: string;
  setText: (text: string) => void;
  /** What to look for. */
  q: string | undefined;
}

const PAUSE_MS = 200;

/** The server is asked once typing has paused. Records that are `onPhone` are searched at every key. */
export function useSearch({ onPhone = false, startsAs = '' } = {}): Search {
  'use memo';
  const [text, setText] = useState(startsAs);
  const [atPause, setAtPause] = useState(startsAs || undefined);
  const typed = text.trim() || undefined;
  useEffect(() => {
    if (onPhone) return;
    const timer = setTimeout(() => setAtPause(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onPhone]);

  return { text, setText, q: onPhone ? typed : atPause };
}

export function SearchBox({ search, placeholder }: { search: Search; placeholder?: string }): ReactElement {
  'use memo';
  const { t } = useTranslation();
  const { text, setText } = search;
  const typedInto = text !== '';
  // The box holds its own text, so that a key does not draw it again.
  const [firstText] = useState(text || undefined);
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!typedInto) input.current?.clear();
  }, [typedInto]);
  const roomy = useTextScale() <= 1;
  return (
    <InputBox
      label={t('search')}
      placeholder={(roomy && placeholder) || t('search')}
      ref={input}
      defaultValue={firstText}
      onChangeText={setText}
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

const styles = StyleSheet.create({
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -space.md },
});
