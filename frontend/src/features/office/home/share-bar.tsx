// A thin bar split in proportion. The figures beside it say the same in words.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';

/** A share with no tone is left as bare track. */
export function ShareBar({ shares }: { shares: { size: number; tone?: Tone }[] }): ReactElement {
  const { hairline, tones } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {shares.map(
        ({ size, tone }, index) =>
          size > 0 && (
            <View
              key={index}
              style={[styles.share, { flexGrow: size, backgroundColor: tone ? tones[tone].ink : hairline }]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  share: { minWidth: 6, height: 6, borderRadius: radius.round },
});
