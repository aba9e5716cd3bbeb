import {
  CameraView,
  type PermissionResponse,
  PermissionStatus,
  useCameraPermissions,
} from 'expo-camera';
import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { isInForeground$ } from './network';
import { prepareDecoder } from './qr-decoder';

prepareDecoder();

const QR_ONLY = { barcodeTypes: ['qr' as const] };

/** The answer so far, and the step that asks. It follows a change made in the system's settings. */
export function useCameraPermission(): [PermissionResponse | null, () => Promise<unknown>] {
  const [permission, ask, reread] = useCameraPermissions();
  useEffect(() => {
    const returns = isInForeground$.subscribe((isInView) => {
      if (isInView) reread().catch(() => {});
    });
    return () => returns.unsubscribe();
  }, [reread]);
  return [permission, ask];
}

/** Android calls a lapsed "Only this time" denied, and a browser always claims that it can ask again. */
export function canAskFor({ status, canAskAgain }: PermissionResponse): boolean {
  return Platform.OS === 'android' ? canAskAgain : status === PermissionStatus.UNDETERMINED;
}

interface ScannerProps {
  isTorchOn: boolean;
  /** Called again and again for as long as a code is in view. */
  onScan: (text: string) => void;
  onFailure: () => void;
}

/** Fills its parent with what the back camera sees. */
export function Scanner({ isTorchOn, onScan, onFailure }: ScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onFailure}
    />
  );
}
