import { Camera, CameraView } from 'expo-camera';
import { useRef } from 'react';
import { Platform } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** @returns {'granted' | 'undetermined' | 'denied'} `undetermined` while the system can ask. */
function toPermission({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Runs the back camera while mounted, and calls `onScan(text)` for each frame with a QR code. */
function ScannerView({ isTorchOn, onScan, onUnavailable, style }) {
  const cameraRef = useRef(null);

  // Android reports a missing camera as a mount error. iOS starts a session without any lens, and
  // also reports interruptions that it recovers from as mount errors.
  async function checkLenses() {
    const lenses = await cameraRef.current?.getAvailableLensesAsync();
    if (lenses?.length === 0) {
      onUnavailable();
    }
  }

  const isIos = Platform.OS === 'ios';
  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data, raw }) => onScan(raw ?? data)}
      onCameraReady={isIos ? checkLenses : undefined}
      onMountError={isIos ? checkLenses : () => onUnavailable()}
    />
  );
}

export const camera = {
  getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  ScannerView,
};
