import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { deviceModule } from '../../../modules/device';
import type { Camera, ScannerViewProps } from '../../types/platform';

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // `data` is ML Kit's display value, which can omit parts of the code.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () =>
    (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  ScannerView,
  // expo-camera's scanFromURLAsync refuses a phone without the Play Store.
  scanImage: imageUri => deviceModule.scanImage(imageUri),
};
