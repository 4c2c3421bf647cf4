import { expoModules } from '../support/nativeModules';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { camera } from '../../../src/services/device/camera';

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
