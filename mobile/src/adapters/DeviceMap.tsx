import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { LatLng, MapMarkerProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MapPin, PositionDot } from '@/components/map/MapPins';
import { useTheme } from '@/theme';
import type { Coordinates, MapViewProps } from '@/types/adapters';
import { getFocusBounds, MAP_EDGE_PADDING } from '@/utils/mapBounds';

interface ViewMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  coordinates: Coordinates;
}

const MARKER_RENDER_DURATION_MS = 1_000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const EDGE_PADDING = {
  top: MAP_EDGE_PADDING,
  right: MAP_EDGE_PADDING,
  bottom: MAP_EDGE_PADDING,
  left: MAP_EDGE_PADDING,
};

/** Android redraws a tracked marker's bitmap continuously, so tracking stops once it is drawn. */
function ViewMarker({ coordinates: { lat, lng }, ...markerProps }: ViewMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_RENDER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracking}
      stopPropagation
      {...markerProps}
    />
  );
}

export function DeviceMap({
  label,
  focusPoints,
  focusKey,
  markers,
  userPosition,
  insets,
  isInteractive = true,
  onPress,
  onMarkerPress,
  style,
}: MapViewProps) {
  const { isDark } = useTheme();
  const isAnimated = !useReducedMotion() && isInteractive;
  const mapRef = useRef<MapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Android throws when the camera is fitted before the map has a size.
  const isReady = isLoaded && hasLayout;
  const { south, west, north, east } = getFocusBounds(focusPoints);

  useEffect(() => {
    if (!isReady) return;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    mapRef.current?.fitToCoordinates(corners, { edgePadding: EDGE_PADDING, animated: isAnimated });
  }, [isReady, isAnimated, south, west, north, east, focusKey]);

  function reportPress({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      accessible={!isInteractive}
      aria-label={label}
      onLayout={(event) => setHasLayout(event.nativeEvent.layout.height > 0)}
      style={[styles.container, !isInteractive && styles.static, style]}
    >
      <MapView
        ref={mapRef}
        initialRegion={{
          latitude: (south + north) / 2,
          longitude: (west + east) / 2,
          latitudeDelta: north - south,
          longitudeDelta: east - west,
        }}
        mapPadding={isReady && insets ? { ...insets, left: 0, right: 0 } : undefined}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsLoaded(true)}
        onPress={reportPress}
        // On Android a tap on a labelled point of interest does not fire `onPress`.
        onPoiClick={reportPress}
        style={StyleSheet.absoluteFill}
      >
        {isReady && userPosition && (
          <ViewMarker coordinates={userPosition}>
            <PositionDot />
          </ViewMarker>
        )}
        {isReady &&
          markers.map(({ id, coordinates, label: markerLabel, icon, isSelected }) => (
            <ViewMarker
              // A new key redraws the bitmap when the pin's appearance changes.
              key={`${id}-${isSelected}-${isDark}`}
              coordinates={coordinates}
              accessibilityLabel={markerLabel}
              zIndex={isSelected ? 2 : 1}
              onPress={() => onMarkerPress?.(id)}
            >
              <MapPin icon={icon} isSelected={isSelected} />
            </ViewMarker>
          ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  static: { pointerEvents: 'none' },
});
