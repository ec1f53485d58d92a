// Dues by age: one bar, and the figures behind it.
import { AGE_BANDS, type AgeBand, type Ageing, totalAged } from '@pedhi/core/rules/ageing';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Fact } from '@/src/components/fact';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { radius, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';

const TONES: Record<AgeBand, Tone> = {
  notDue: 'accent',
  upTo30: 'info',
  upTo60: 'violet',
  upTo90: 'warning',
  over90: 'danger',
  undated: 'neutral',
};

/** `owed` is less than the dues when some money has not been set against them. */
export function AgeingChart({ ageing, owed }: { ageing: Ageing; owed: number }): ReactElement {
  const { t } = useTranslation('ledger');
  const { tones } = useTheme();
  const total = totalAged(ageing);
  const bands = AGE_BANDS.filter((band) => ageing[band] > 0);
  const fill = (band: AgeBand): { backgroundColor: string } => ({ backgroundColor: tones[TONES[band]].ink });
  return (
    <Column gap="sm">
      <Text type="label" ink="secondary">
        {t('ageing')}
      </Text>
      <View aria-hidden style={styles.bar}>
        {bands.map((band) => (
          <View key={band} style={[styles.part, fill(band), { flexGrow: (100 * ageing[band]) / total }]} />
        ))}
      </View>
      <Column gap="xs">
        {bands.map((band) => (
          <Row key={band}>
            <View aria-hidden style={[styles.dot, fill(band)]} />
            <Column grow>
              <Fact label={t(`band.${band}`)} value={formatRupees(ageing[band])} />
            </Column>
          </Row>
        ))}
        {total > owed && <Fact label={t('lessUnused')} value={formatRupees(owed - total)} ink="accent" />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radius.round, overflow: 'hidden' },
  part: { flexBasis: 4 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
