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
  const isIos = Platform.OS === 'ios';

  // Android reports a missing camera as a mount error. iOS sends no event for it, and also reports
  // interruptions that it recovers from as mount errors, so there the list of lenses decides.
  async function checkLenses() {
    const lenses = await cameraRef.current?.getAvailableLensesAsync().catch(() => null);
    if (lenses?.length === 0) {
      onUnavailable();
    }
  }

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data, raw }) => onScan(raw ?? data)}
      onLayout={isIos ? checkLenses : undefined}
      onMountError={isIos ? undefined : () => onUnavailable()}
    />
  );
}

export const camera = {
  getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  ScannerView,
};
