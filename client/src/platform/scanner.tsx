import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { prepareDecoder } from './qr-decoder';

export { PermissionStatus, useCameraPermissions } from 'expo-camera';

prepareDecoder();

const QR_ONLY = { barcodeTypes: ['qr' as const] };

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
