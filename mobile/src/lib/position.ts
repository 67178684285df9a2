import type { Point } from '@parvis/core/rules/geo';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';

type PositionState = { position: Point | null; isUnavailable: boolean };

async function findPosition(shouldPrompt: boolean): Promise<Point | null> {
  const { granted } = await (shouldPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: shouldPrompt,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Reads the device's position once, and keeps it in memory only. */
export function useDevicePosition({ shouldPrompt }: { shouldPrompt: boolean }): PositionState {
  const [state, setState] = useState<PositionState>({ position: null, isUnavailable: false });
  useEffect(() => {
    findPosition(shouldPrompt).then(
      (position) => setState({ position, isUnavailable: position === null }),
      () => setState({ position: null, isUnavailable: true }),
    );
  }, [shouldPrompt]);
  return state;
}
