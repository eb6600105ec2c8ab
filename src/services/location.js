import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

const FIX_TIME_LIMIT_MS = 15000;

const STRIDE_M = 2;

const positionOf = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
});

export const location = {
  /**
   * Where the phone is, asking for permission if need be. Resolves to null when that is denied, and
   * rejects when there is no fix.
   */
  async current() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const fix = await pTimeout(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      { milliseconds: FIX_TIME_LIMIT_MS },
    );
    return positionOf(fix);
  },

  /** Reports each few steps, once `current` has been allowed. Resolves to a function that stops it. */
  async follow(onMove) {
    const watch = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: STRIDE_M },
      (fix) => onMove(positionOf(fix)),
    );
    return () => watch.remove();
  },
};
