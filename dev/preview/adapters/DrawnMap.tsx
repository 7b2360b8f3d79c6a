import { useRef, useState } from 'react';
import type { CSSProperties, MouseEvent, PointerEvent } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/common';
import { MapPin, PositionDot } from '@/components/map/MapPins';
import type { Coordinates, MapViewProps } from '@/types/adapters';
import { getFocusBounds } from '@/utils/mapBounds';

import { MapBackground } from './MapBackground';
import { fitViewport, projectCoordinates, unprojectPoint, zoomViewport } from './mapViewport';
import type { Point, Viewport } from './mapViewport';

const MAX_TAP_DISTANCE = 4;

function getEventPoint({ clientX, clientY, currentTarget }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Draws pins at their true relative positions. Drag to pan, scroll to zoom, tap to pick. */
export function DrawnMap({
  label,
  focusPoints,
  focusKey,
  markers,
  userPosition,
  insets = { top: 0, bottom: 0 },
  isInteractive = true,
  onPress,
  onMarkerPress,
  style,
}: MapViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [userViewport, setUserViewport] = useState<Viewport & { boundsKey: string }>();
  const dragDistance = useRef(0);
  const bounds = getFocusBounds(focusPoints);
  const boundsKey = JSON.stringify([bounds, focusKey]);
  const viewport =
    userViewport?.boundsKey === boundsKey
      ? userViewport
      : fitViewport(bounds, {
          width,
          top: insets.top,
          height: height - insets.top - insets.bottom,
        });

  function panViewport({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons === 0) return;
    dragDistance.current += Math.hypot(movementX, movementY);
    setUserViewport({
      ...viewport,
      boundsKey,
      x: viewport.x + movementX,
      y: viewport.y + movementY,
    });
  }

  function getPinStyle(coordinates: Coordinates, zIndex: number): CSSProperties {
    const { x, y } = projectCoordinates(viewport, coordinates);
    return { position: 'absolute', left: x, top: y, zIndex, translate: '-50% -50%' };
  }

  return (
    <View
      role="group"
      aria-label={label}
      testID="map"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[{ overflow: 'hidden', pointerEvents: isInteractive ? 'auto' : 'none' }, style]}
    >
      <div
        style={{ position: 'absolute', inset: 0, touchAction: 'none' }}
        onPointerDown={() => (dragDistance.current = 0)}
        onPointerMove={panViewport}
        onWheel={(event) => {
          const factor = Math.exp(-event.deltaY / 300);
          setUserViewport({ ...zoomViewport(viewport, getEventPoint(event), factor), boundsKey });
        }}
        onClick={(event) => {
          if (dragDistance.current > MAX_TAP_DISTANCE) return;
          onPress?.(unprojectPoint(viewport, getEventPoint(event)));
        }}
      >
        <MapBackground viewport={viewport} />
        {userPosition && (
          <div style={getPinStyle(userPosition, 0)}>
            <PositionDot />
          </div>
        )}
      </div>
      {markers.map((marker) => (
        <div key={marker.id} style={getPinStyle(marker.coordinates, marker.isSelected ? 2 : 1)}>
          {onMarkerPress ? (
            <Touchable label={marker.label} onPress={() => onMarkerPress(marker.id)}>
              <MapPin {...marker} />
            </Touchable>
          ) : (
            <MapPin {...marker} />
          )}
        </div>
      ))}
    </View>
  );
}
