// The search field above a list.
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/src/theme/tokens';
import { Icon } from './icon';
import { InputBox } from './input-box';
import { Touchable } from './touchable';

export interface Search {
  /** What is in the box now. */
  text: string;
  setText: (text: string) => void;
  /** What to look for. */
  q: string | undefined;
}

const PAUSE_MS = 200;

/** The server is asked once typing has paused. Records that are `onPhone` are searched at every key. */
export function useSearch({ onPhone = false } = {}): Search {
  const [text, setText] = useState('');
  const [atPause, setAtPause] = useState<string>();
  const typed = text.trim() || undefined;
  useEffect(() => {
    if (onPhone) return;
    const timer = setTimeout(() => setAtPause(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onPhone]);
  return { text, setText, q: onPhone ? typed : atPause };
}

export function SearchBox({
  search,
  placeholder,
}: {
  search: Pick<Search, 'text' | 'setText'>;
  placeholder?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      label={t('search')}
      placeholder={placeholder ?? t('search')}
      value={search.text}
      onChangeText={search.setText}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" size={18} ink="faint" />}
      after={
        search.text !== '' && (
          <Touchable aria-label={t('clearSearch')} onPress={() => search.setText('')} style={styles.clear}>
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
