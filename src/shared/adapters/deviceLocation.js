import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';

export const deviceLocation = {
  /** Resolves to `{ granted, city }`; the city is null when the phone cannot name one. */
  async findCity() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { granted, city: null };
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    const [place] = await reverseGeocodeAsync(coords);
    return { granted, city: place?.city ?? place?.subregion ?? null };
  },
};
