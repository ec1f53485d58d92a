// The store's banner as shoppers will see it.
import { brandColours } from '@pedhi/core/rules/brand-colours';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { radius, space } from '@/src/theme/tokens';
import { Logo } from './logo';

interface StoreBannerProps {
  storeName?: string;
  tagline?: string | null;
  bannerColour: string;
  logoUrl: string | null;
}

export function StoreBanner({ storeName, tagline, bannerColour, logoUrl }: StoreBannerProps): ReactElement {
  const { brand, onBrand, ornament } = brandColours(bannerColour);
  return (
    <Row gap="md" wrap style={[styles.banner, { backgroundColor: brand }]}>
      <View style={[styles.ornament, { borderColor: ornament }]} />
      {!!logoUrl && <Logo url={logoUrl} />}
      <Column gap="none" grow style={styles.words}>
        <Text type="figure" numberOfLines={2} style={{ color: onBrand }}>
          {storeName}
        </Text>
        {!!tagline && <Text style={{ color: onBrand }}>{tagline}</Text>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { minWidth: 160 },
  banner: {
    alignContent: 'center',
    minHeight: 108,
    padding: space.lg,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  ornament: {
    position: 'absolute',
    top: -80,
    right: -80,
    width: 180,
    height: 180,
    borderWidth: 28,
    borderRadius: radius.round,
  },
});
