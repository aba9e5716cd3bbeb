import type { Point } from '@fishing-permits/domain/schemas/fields';
import { Linking, Platform } from 'react-native';

/** Hands a place to the system's maps app. False when there is none. */
export function openInMapsApp({ lat, lon }: Point, name: string): Promise<boolean> {
  // Android ends the label at the first bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const url = Platform.select({
    ios: `maps://?daddr=${lat},${lon}`,
    default: `geo:${lat},${lon}?q=${lat},${lon}(${label})`,
  });
  // Asking `canOpenURL` first would need each scheme declared in the app's manifest.
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
