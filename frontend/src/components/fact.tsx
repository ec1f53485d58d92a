// A label on the left and its value on the right.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { type Ink, Text } from './text';

export function Fact({
  label,
  value,
  ink,
}: {
  label: string;
  value: string | null | undefined;
  ink?: Ink;
}): ReactElement {
  return (
    <Row role="group" aria-label={label} spread gap="lg" align="flex-start">
      <Text ink="secondary">{label}</Text>
      <Text type="value" ink={ink} align="right" selectable style={styles.value}>
        {value || '–'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0, maxWidth: '70%' } });
