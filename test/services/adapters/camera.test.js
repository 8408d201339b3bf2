import { act, render } from '@testing-library/react-native';
import { Camera, CameraView, getLenses } from 'expo-camera';
import { Platform } from 'react-native';

import { camera } from '../../../src/services/adapters/camera';

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  const mockGetLenses = jest.fn();
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: class MockCameraView extends Component {
      getAvailableLensesAsync = mockGetLenses;
      render() {
        return null;
      }
    },
    getLenses: mockGetLenses,
  };
});

function renderScanner(props) {
  return render(<camera.ScannerView {...props} />).UNSAFE_getByType(CameraView).props;
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (response, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expected);
});

test('requestPermission returns the answer', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });

  expect(await camera.requestPermission()).toBe('granted');
});

test('ScannerView scans QR codes only', () => {
  expect(renderScanner().barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

test('ScannerView switches the torch on', () => {
  expect(renderScanner({ isTorchOn: true }).enableTorch).toBe(true);
});

test.each([
  ['the data', { data: 'https://example.com/a' }, 'https://example.com/a'],
  ['the raw value over the display value', { data: 'a.b', raw: 'mailto:a.b' }, 'mailto:a.b'],
])('ScannerView reports %s', (_description, result, expected) => {
  const onScan = jest.fn();

  renderScanner({ onScan }).onBarcodeScanned(result);

  expect(onScan).toHaveBeenCalledWith(expected);
});

test('ScannerView reports a missing camera', async () => {
  const onUnavailable = jest.fn();
  getLenses.mockResolvedValue([]);
  const { onLayout, onMountError } = renderScanner({ onUnavailable });

  await act(() => Platform.select({ ios: onLayout, android: onMountError })());

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('ScannerView does not report a working camera', async () => {
  const onUnavailable = jest.fn();
  // Android has no list of lenses.
  getLenses.mockResolvedValue(Platform.select({ ios: ['Back Camera'], android: [] }));
  const { onLayout } = renderScanner({ onUnavailable });

  await act(async () => onLayout?.());

  expect(onUnavailable).not.toHaveBeenCalled();
});
