// A trip's two ends and its routes on the platform's map, fitted to the part of
// it that the card and the sheet leave clear.

import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';
import { useTheme } from '../../context/ThemeContext';
import type { Point } from '../../domain/geo';
import { drawingOrder } from '../../helpers/mapProjection';
import { radius } from '../../theme/theme';
import type { RouteMapProps } from './types';

const MARGIN = { top: 48, right: 40, bottom: 24, left: 40 };
const NEIGHBOURHOOD = { latitudeDelta: 0.02, longitudeDelta: 0.02 };
const CENTRE = { x: 0.5, y: 0.5 };

const latLngOf = ({ lat, lon }: Point): LatLng => ({
  latitude: lat,
  longitude: lon,
});

export default function PhoneMap({
  origin,
  destination,
  lines,
  selectedIndex,
  covered: { top, bottom },
  onSelect,
}: RouteMapProps): ReactElement {
  const { colors, scheme } = useTheme();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const paths = useMemo(() => lines.map(line => line.map(latLngOf)), [lines]);

  // Fitting does nothing until the map is ready and laid out.
  useEffect(() => {
    if (!isReady || bottom === 0 || !origin) return;
    map.current?.fitToCoordinates(
      [latLngOf(origin), latLngOf(destination), ...paths.flat()],
      {
        edgePadding: MARGIN,
      }
    );
  }, [isReady, origin, destination, paths, top, bottom]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...latLngOf(destination), ...NEIGHBOURHOOD }}
      // Also keeps the provider's logo and legal link above the sheet.
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      userInterfaceStyle={scheme}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
    >
      {drawingOrder(paths, selectedIndex).map(({ path, index, isSelected }) => (
        <Polyline
          // Apple's map has no zIndex and stacks lines as they are added, so a
          // new choice adds them all again.
          key={`${selectedIndex}-${index}`}
          coordinates={path}
          strokeColor={isSelected ? colors.action : colors.alternateRoute}
          strokeWidth={isSelected ? 5 : 4}
          zIndex={isSelected ? 1 : 0}
          tappable
          onPress={() => onSelect(index)}
        />
      ))}
      {origin && (
        <Marker coordinate={latLngOf(origin)} anchor={CENTRE}>
          <View
            style={[
              styles.origin,
              { backgroundColor: colors.action, borderColor: colors.knob },
            ]}
          />
        </Marker>
      )}
      <Marker coordinate={latLngOf(destination)} pinColor={colors.red} />
    </MapView>
  );
}

const styles = StyleSheet.create({
  origin: { width: 20, height: 20, borderWidth: 3, borderRadius: radius.round },
});
