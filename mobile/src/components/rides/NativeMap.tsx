import { type Point, radiansPerDegree, tileSize } from '@parvis/core/rules/geo';
import { Fragment, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';
import { useColors, usePreferences } from '../../context/PreferencesContext';
import type { Camera, Size } from './camera';
import { listArcPoints, type MapCanvasProps } from './mapContent';

const animationDurationMs = 250;

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

function toRegion({ center, zoom }: Camera, size: Size): Region {
  const degreesPerPixel = 360 / (tileSize * 2 ** zoom);
  return {
    ...toLatLng(center),
    longitudeDelta: size.width * degreesPerPixel,
    latitudeDelta: size.height * degreesPerPixel * Math.cos(center.lat * radiansPerDegree),
  };
}

export function NativeMap({
  size,
  camera,
  routes,
  position,
  onCameraChange,
  onPress,
}: MapCanvasProps): ReactNode {
  const colors = useColors();
  const { colorScheme } = usePreferences();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  // Sending the map's own camera back to it would interrupt the next gesture.
  const reportedCamera = useRef<Camera>(null);

  useEffect(() => {
    if (isReady && camera !== reportedCamera.current)
      mapRef.current?.animateToRegion(toRegion(camera, size), animationDurationMs);
  }, [isReady, camera, size]);

  function handleRegionChange(region: Region): void {
    const nextCamera = {
      center: toPoint(region),
      zoom: Math.log2((360 * size.width) / (tileSize * Math.abs(region.longitudeDelta))),
    };
    reportedCamera.current = nextCamera;
    onCameraChange(() => nextCamera);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera, size)}
      userInterfaceStyle={colorScheme}
      showsUserLocation={position !== null}
      showsMyLocationButton={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={isReady ? handleRegionChange : undefined}
      onPress={({ nativeEvent }) => onPress(toPoint(nativeEvent.coordinate))}
    >
      {routes.map((route) => (
        <Fragment key={route.id}>
          <Polyline
            coordinates={listArcPoints(route).map(toLatLng)}
            strokeColor={colors.primary}
            strokeWidth={3}
          />
          <Marker
            coordinate={toLatLng(route.destination)}
            pinColor={colors.success}
            onPress={route.onPress}
          />
          <Marker
            coordinate={toLatLng(route.origin)}
            pinColor={colors.primary}
            accessibilityLabel={route.label}
            onPress={route.onPress}
          />
        </Fragment>
      ))}
    </MapView>
  );
}
