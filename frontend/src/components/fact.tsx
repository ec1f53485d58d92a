// A label on the left and its value on the right, or beneath when it does not fit.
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
    <Row role="group" aria-label={label} spread wrap gap="lg" align="flex-start" style={styles.fact}>
      <Text ink="secondary">{label}</Text>
      <Text type="value" ink={ink} selectable>
        {value || '–'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { rowGap: 0 } });
