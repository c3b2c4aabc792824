import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  Accuracy,
  getCurrentPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Coordinate } from '@/adapters/map';

const POSITION_TIMEOUT_MS = 15_000;

/** expo-location has no timeout, and indoors a fix can take minutes. */
function getPositionWithTimeout(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestLocation(): Promise<Coordinate | 'denied'> {
  if (!(await requestForegroundPermissionsAsync()).granted) {
    return 'denied';
  }
  const { coords } = await getPositionWithTimeout();
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for the location permission and reads the position once. The app's only use of it. */
export function useLocationRequest(): UseMutationResult<Coordinate | 'denied', Error, void> {
  return useMutation({ mutationFn: requestLocation, meta: { handlesError: true } });
}
