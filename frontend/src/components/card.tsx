// Cards, and the headed sections that group them.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Column, Row } from './layout';
import { Text } from './text';

interface CardProps {
  /** The brighter card that opens a detail screen. */
  lead?: boolean;
  gap?: keyof typeof space | 'none';
  children: ReactNode;
}

export function Card({ lead, gap = 'md', children }: CardProps): ReactElement {
  const theme = useTheme();
  const edge = lead
    ? { borderColor: theme.tones.accent.edge, boxShadow: `0 0 14px ${theme.tones.accent.wash}` }
    : { borderColor: theme.cardEdge };
  return (
    <Column gap={gap} style={[styles.card, sharedStyle({ backgroundColor: theme.card, ...edge })]}>
      {children}
    </Column>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Row spread>
        <Text type="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: 14, borderRadius: radius.lg, borderWidth: 1 } });
