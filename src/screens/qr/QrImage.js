import { Image, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { LOGO_PADDING_MODULES, QR_BACKGROUND_COLOR, QUIET_ZONE_MODULES } from './qrCode';

/** Draws `qrCode` with its quiet zone in a square of `size` points. */
export function QrImage({ qrCode, size, ref }) {
  const moduleSize = size / qrCode.totalModules;
  const { logo } = qrCode;
  return (
    // Android would flatten this view away, leaving nothing to capture.
    <View ref={ref} collapsable={false} style={[styles.square, { width: size, height: size }]}>
      <QRCode
        value={qrCode.value}
        ecl={qrCode.errorCorrectionLevel}
        color={qrCode.color}
        backgroundColor={QR_BACKGROUND_COLOR}
        size={size}
        // The library measures the quiet zone as if the code alone were `size` wide.
        quietZone={(size / qrCode.moduleCount) * QUIET_ZONE_MODULES}
      />
      {logo && (
        <View
          style={[
            styles.logoFrame,
            { inset: logo.offset * moduleSize, padding: LOGO_PADDING_MODULES * moduleSize },
          ]}
        >
          <Image
            source={{ uri: logo.uri }}
            resizeMode="contain"
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            style={styles.logo}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { backgroundColor: QR_BACKGROUND_COLOR },
  logoFrame: { position: 'absolute', backgroundColor: QR_BACKGROUND_COLOR },
  logo: { flex: 1 },
});
