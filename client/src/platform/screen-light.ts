import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

/** Keeps the screen on at full brightness. Resolves to the step that puts it back. */
export async function lightScreen(): Promise<() => Promise<void>> {
  // Android lays the app's brightness over the system's. iOS has only the one.
  const before = Platform.OS === 'ios' ? await getBrightnessAsync() : null;
  await activateKeepAwakeAsync();
  await setBrightnessAsync(1);
  return async () => {
    await (before === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(before));
    await deactivateKeepAwake();
  };
}
