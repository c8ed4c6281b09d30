import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import type { TileMapProps } from '../components/map/mapProvider';
import type { Coordinate } from '../database/entities';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertCoordinate({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function GoogleTileMap({ region, lines, lineWidth, markers, isDark, onLoaded }: TileMapProps): ReactElement {
  // Markers change on every cursor move, which must not send the route to the native map again.
  const polylines = useMemo(
    () =>
      lines.map((line, lineIndex) => (
        <Polyline
          key={lineIndex}
          coordinates={line.coordinates.map(convertCoordinate)}
          strokeColor={line.color}
          strokeWidth={lineWidth}
        />
      )),
    [lines, lineWidth],
  );
  const userInterfaceStyle = isDark ? 'dark' : 'light';

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the map, and ignores it if liteMode is passed at all.
      key={userInterfaceStyle}
      userInterfaceStyle={userInterfaceStyle}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        ...convertCoordinate(region.center),
        latitudeDelta: region.latSpan,
        longitudeDelta: region.lonSpan,
      }}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={onLoaded}
    >
      {polylines}
      {markers.map((marker, markerIndex) => (
        <Marker
          key={marker.id}
          coordinate={convertCoordinate(marker.coordinate)}
          anchor={CENTER_ANCHOR}
          zIndex={markerIndex}
        >
          {marker.icon}
        </Marker>
      ))}
    </MapView>
  );
}
