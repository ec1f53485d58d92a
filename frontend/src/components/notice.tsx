// A washed box that tells the user something they should know before going on.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const ICONS: Partial<Record<Tone, IconName>> = {
  accent: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon = ICONS[tone] ?? 'information-circle',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const { wash, edge } = useTheme().tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.notice, { backgroundColor: wash, borderColor: edge }]}
    >
      <Icon name={icon} size={18} ink={tone} />
      <Column gap="xs" grow>
        {!!title && <Text type="value">{title}</Text>}
        {!!message && <Text>{message}</Text>}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.md, borderWidth: 1 } });
