import { StyleSheet, View } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';

import type { AreaMapProps } from '../device.types';

const METERS_PER_DEGREE_LATITUDE = 111_320;
const VISIBLE_RADIUS_COUNT = 4;

export const AreaMap = ({
  center,
  radiusMeters,
  strokeColor,
  fillColor,
  style,
}: AreaMapProps) => {
  const position = { latitude: center.lat, longitude: center.lng };
  const spanDegrees =
    (VISIBLE_RADIUS_COUNT * radiusMeters) / METERS_PER_DEGREE_LATITUDE;
  return (
    <View style={[styles.container, style]}>
      <MapView
        provider={PROVIDER_GOOGLE}
        liteMode
        toolbarEnabled={false}
        initialRegion={{
          ...position,
          latitudeDelta: spanDegrees,
          longitudeDelta: spanDegrees,
        }}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={position}
          radius={radiusMeters}
          strokeWidth={2}
          strokeColor={strokeColor}
          fillColor={fillColor}
        />
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  // The map takes no touches, so a drag over it scrolls the screen.
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
