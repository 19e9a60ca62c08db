import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';
import type { MapViewComponent, MapViewProps } from '../map';

/** About 2 km from north to south. */
const REGION_SPAN_DEGREES = 0.02;

function PhoneMapView({ latitude, longitude }: MapViewProps): ReactElement {
  return (
    <NativeMapView
      style={StyleSheet.absoluteFill}
      region={{
        latitude,
        longitude,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      pointerEvents="none"
      liteMode
      toolbarEnabled={false}
      userInterfaceStyle="dark"
    >
      <Marker coordinate={{ latitude, longitude }} />
    </NativeMapView>
  );
}

/** Null on Android without an API key, where mounting a Google map crashes the app. */
export function createMapView(): MapViewComponent | null {
  const isAvailable =
    Platform.OS !== 'android' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY);
  return isAvailable ? PhoneMapView : null;
}
