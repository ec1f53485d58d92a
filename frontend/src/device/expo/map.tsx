// The map by react-native-maps.
import type { Point } from '@pedhi/core/rules/tracking';
import Constants from 'expo-constants';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline } from 'react-native-maps';
import { PALETTES } from '@/src/theme/tokens';
import { type OutletMap, type OutletMapProps, viewOf } from '../map';

// Map tiles are pale whatever the app's theme.
const COLOURS = PALETTES.daylight.tones;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function NativeMap({ pins, path }: OutletMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const { lat, lng, latSpan, lngSpan } = viewOf({ pins, path });
  const region = useMemo(
    () => ({
      latitude: lat,
      longitude: lng,
      latitudeDelta: Math.min(latSpan, 180),
      longitudeDelta: Math.min(lngSpan, 360),
    }),
    [lat, lng, latSpan, lngSpan],
  );
  useEffect(() => map.current?.animateToRegion(region), [region]);

  return (
    <MapView
      ref={map}
      style={styles.map}
      initialRegion={region}
      userInterfaceStyle="light"
      toolbarEnabled={false}
    >
      {path.length > 1 && (
        <Polyline coordinates={path.map(toLatLng)} strokeColor={COLOURS.info.ink} strokeWidth={3} />
      )}
      {pins.map(({ id, title, caption, number, tone = 'accent', ...point }) => (
        // Stock pins, because custom views clip or vanish on Android. It ignores a change of colour, hence the key.
        <Marker
          key={`${id} ${tone}`}
          coordinate={toLatLng(point)}
          title={number ? `${number}. ${title}` : title}
          description={caption}
          pinColor={COLOURS[tone].ink}
          tracksViewChanges={false}
        />
      ))}
    </MapView>
  );
}

// With no Google Maps key, showing a map crashes an Android app.
export const PhoneMap: OutletMap | null =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapKey === true ? NativeMap : null;

const styles = StyleSheet.create({ map: { width: '100%', height: '100%' } });
