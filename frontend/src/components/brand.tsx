// Pedhi's mark, a P whose bowl holds two ledger lines, and its name.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/src/theme/use-theme';
import { Row } from './layout';
import { Text } from './text';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { action, onAction } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={action} />
        <Path
          d="M19 13h16a14.5 14.5 0 0 1 0 29h-8v7a2 2 0 0 1-2 2h-6a2 2 0 0 1-2-2V15a2 2 0 0 1 2-2z"
          fill={onAction}
        />
        <Path d="M27 24h12M27 31h8" stroke={action} strokeWidth={3.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

export function Brand(): ReactElement {
  return (
    <Row>
      <BrandMark size={26} />
      <Text type="title">Pedhi</Text>
    </Row>
  );
}
