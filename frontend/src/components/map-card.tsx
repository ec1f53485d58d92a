// A map in a card. It is left out where the build has no map or there is nothing to place, so keep a list beside it.
import type { Point } from '@pedhi/core/rules/tracking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/src/device/device';
import type { MapPin } from '@/src/device/map';
import { radius } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { useWide } from './layout';

interface MapCardProps {
  label: string;
  pins: MapPin[];
  path?: Point[];
}

export function MapCard({ label, pins, path = [] }: MapCardProps): ReactElement | null {
  const { Map } = useDevice();
  const { solid, cardEdge } = useTheme();
  const wide = useWide();
  const points = pins.length + path.length;
  if (!Map || points === 0) return null;
  const height = points === 1 ? 140 : wide ? 300 : 230;
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.card, { height, backgroundColor: solid, borderColor: cardEdge }]}
    >
      <Map pins={pins} path={path} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.lg, borderWidth: 1, overflow: 'hidden' } });
