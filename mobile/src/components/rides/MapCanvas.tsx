import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { MapCanvasProps } from './mapContent';
import { NativeMap } from './NativeMap';
import { SvgMap } from './SvgMap';

export function MapCanvas(props: MapCanvasProps): ReactNode {
  // Android's map view crashes the app when the build has no key.
  const hasNativeMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return hasNativeMap ? <NativeMap {...props} /> : <SvgMap {...props} />;
}
