import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

const FIX_TIME_LIMIT_MS = 15000;

export const location = {
  /**
   * Where the phone is, asking for permission if need be. Resolves to null when that is denied, and
   * rejects when there is no fix.
   */
  async current() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await pTimeout(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      { milliseconds: FIX_TIME_LIMIT_MS },
    );
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
