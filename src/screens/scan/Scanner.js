import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../components/theme/ThemeProvider';
import { useServices } from '../../services/providers/ServicesProvider';
import { useScanHandler } from './useScanHandler';
import { SCRIM_COLOR, Viewfinder } from './Viewfinder';

/** The camera preview with its controls. */
export function Scanner({ onUrl, onUnavailable }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { handleScan, isWarningVisible } = useScanHandler(onUrl);

  const torchButton = (
    <IconButton
      icon={Flashlight}
      label={isTorchOn ? t('scan.torchOff') : t('scan.torchOn')}
      variant={isTorchOn ? 'active' : 'filled'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <View
      style={[styles.root, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      {isFocused && (
        <camera.ScannerView
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onUnavailable={onUnavailable}
        />
      )}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <ScreenHeader variant="modal" title={t('scan.title')} actions={torchButton} />
      </View>
      <Viewfinder isWarningVisible={isWarningVisible} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  header: { backgroundColor: SCRIM_COLOR },
});
