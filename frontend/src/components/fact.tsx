// A label on the left and its value on the right, or beneath when it does not fit.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LARGE_TEXT, MAX_TEXT_SCALE } from '@/src/theme/use-text-scale';
import { Row } from './layout';
import { type Ink, Text } from './text';

/** An amount too long for one line of a small phone in the largest text. */
const LONG_AMOUNT = /₹[\d,.]{19}/;

export function Fact({
  label,
  value,
  ink,
}: {
  label: string;
  value: string | null | undefined;
  ink?: Ink;
}): ReactElement {
  const mostScale = LONG_AMOUNT.test(value ?? '') ? LARGE_TEXT : MAX_TEXT_SCALE;
  return (
    <Row role="group" aria-label={label} spread wrap gap="lg" align="flex-start" style={styles.fact}>
      <Text ink="secondary">{label}</Text>
      <Text type="value" ink={ink} maxFontSizeMultiplier={mostScale} selectable>
        {value || '–'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { rowGap: 0 } });
