import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { ThemeProvider } from '../../components/theme/ThemeProvider';
import { CameraNotice } from './CameraNotice';
import { Scanner } from './Scanner';
import { useCameraPermission } from './useCameraPermission';

export function ScanScreen({ navigation }) {
  const isFocused = useIsFocused();
  const permissionStatus = useCameraPermission();
  const [isCameraAvailable, setIsCameraAvailable] = useState(true);
  const status = isCameraAvailable ? permissionStatus : 'unavailable';

  // Shorten creates the link, or opens Link detail if the code is the member's own.
  function shortenUrl(scannedUrl) {
    navigation.popTo('Tabs', { screen: 'Shorten', params: { scannedUrl } });
  }

  return (
    <ThemeProvider palette="dark">
      {isFocused && <StatusBar style="light" />}
      {status === 'granted' ? (
        <Scanner onUrl={shortenUrl} onUnavailable={() => setIsCameraAvailable(false)} />
      ) : (
        <CameraNotice status={status} />
      )}
    </ThemeProvider>
  );
}
