import { expoModules } from '../support/nativeModules';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { camera } from '../../../src/services/device/camera';
import { findMatches, readText } from '../support/sourceFiles';

test('requestPermission resolves to false on denial', async () => {
  expoModules.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });

  expect(await camera.requestPermission()).toBe(false);
});

test('the scanner reports the raw text of a code', () => {
  const onScan = jest.fn();
  render(<camera.ScannerView isTorchOn={false} onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', {
    nativeEvent: { type: 'qr', data: 'display text', raw: 'raw text' },
  });

  expect(onScan).toHaveBeenCalledWith('raw text');
});

test('a saved image is scanned by the device module', async () => {
  const { scanImage } = expoModules.HomeportDevice;
  scanImage.mockResolvedValueOnce(['raw text']);

  expect(await camera.scanImage('content://images/1')).toEqual(['raw text']);
  expect(scanImage).toHaveBeenCalledWith('content://images/1');
});

test('the device module and expo-camera bundle the same ML Kit', () => {
  const [artifact] = findMatches(
    readText('node_modules/expo-camera/android/build.gradle'),
    /"(com\.google\.mlkit:barcode-scanning:.+?)"/g,
  );

  expect(readText('modules/device/android/build.gradle')).toContain(
    `'${artifact}'`,
  );
});
