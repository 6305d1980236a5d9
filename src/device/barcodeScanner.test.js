import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { barcodeScanner } from './barcodeScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

const { ScannerView } = barcodeScanner;

test.each([
  ['the raw value on Android', { raw: '06\x1d1PNE555', data: '061PNE555' }, [['06\x1d1PNE555']]],
  ['the data on iOS', { data: 'NE555' }, [['NE555']]],
  ['nothing for a code without text', { data: null }, []],
])('a scan reports %s', (_description, barcode, expectedCalls) => {
  const onScan = jest.fn();
  render(<ScannerView onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', barcode);

  expect(onScan.mock.calls).toEqual(expectedCalls);
});

test('requestPermission resolves to false when the camera is denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await barcodeScanner.requestPermission()).toBe(false);
});

test('hasPermission reads the current permission', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await barcodeScanner.hasPermission()).toBe(true);
});
