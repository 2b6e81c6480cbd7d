import type { LatLon } from '@switchback/core';
import { Linking, Platform } from 'react-native';

/** Opens the device's maps app with the way to a place. */
export async function openDirections({ lat, lon }: LatLon): Promise<void> {
  await Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`,
      android: `geo:${lat},${lon}?q=${lat},${lon}`,
      default: `https://www.openstreetmap.org/directions?route=;${lat},${lon}`,
    }),
  );
}
