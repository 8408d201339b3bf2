import { useEffect } from 'react';
import { View } from 'react-native';

export function createFakeCamera({
  cameraPermission = 'granted',
  cameraPermissionAnswer = 'granted',
  hasCamera = true,
} = {}) {
  let scannerProps = null;

  function ScannerView(props) {
    const { onUnavailable, style } = props;
    useEffect(() => {
      scannerProps = props;
      return () => {
        scannerProps = null;
      };
    });
    useEffect(() => {
      if (!camera.isAvailable) {
        onUnavailable();
      }
    }, [onUnavailable]);
    return <View style={style} />;
  }

  const camera = {
    permission: cameraPermission,
    permissionAnswer: cameraPermissionAnswer,
    isAvailable: hasCamera,
    getPermission: async () => camera.permission,
    async requestPermission() {
      camera.permission = camera.permissionAnswer;
      return camera.permission;
    },
    ScannerView,
    isRunning: () => scannerProps !== null,
    isTorchOn: () => scannerProps?.isTorchOn ?? false,
    /** Delivers one frame with a QR code that holds `text`. */
    scanText: (text) => scannerProps?.onScan(text),
  };
  return camera;
}
