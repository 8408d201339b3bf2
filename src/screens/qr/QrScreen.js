import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Spline from 'lucide-react-native/icons/spline';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { ColorPicker } from './ColorPicker';
import { LogoRow } from './LogoRow';
import { createQrCode, getExportPixelSize, QR_COLORS } from './qrCode';
import { QrImage } from './QrImage';
import { QrPreview } from './QrPreview';
import { useQrExport } from './useQrExport';

export function QrScreen({ route }) {
  const { shortUrl, title, isOwnLink } = route.params;
  const { t } = useTranslation();
  const [color, setColor] = useState(QR_COLORS.green);
  const [logo, setLogo] = useState(null);
  const qrCode = useMemo(() => createQrCode({ shortUrl, color, logo }), [shortUrl, color, logo]);
  const exportViewRef = useRef(null);
  const { pendingAction, savePng, sharePng, shareSvg } = useQrExport({
    shortUrl,
    qrCode,
    exportViewRef,
  });

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={Download}
        label={t('common.save')}
        style={styles.action}
        isLoading={pendingAction === 'savePng'}
        onPress={savePng}
      />
      <Button
        icon={Share}
        label={t('common.share')}
        style={styles.action}
        isLoading={pendingAction === 'sharePng'}
        onPress={sharePng}
      />
    </View>
  );

  return (
    <View style={styles.root}>
      {/* A full-size copy behind the screen: Android would blur the preview by scaling it up. */}
      <View aria-hidden style={styles.exportLayer}>
        <QrImage
          ref={exportViewRef}
          qrCode={qrCode}
          size={getExportPixelSize(qrCode) / PixelRatio.get()}
        />
      </View>
      <Screen variant="modal" title={t('qr.title')} footer={footer}>
        <QrPreview qrCode={qrCode} shortUrl={shortUrl} title={title} />
        <ColorPicker value={color} onChange={setColor} />
        <ListGroup>
          <LogoRow logo={logo} onChange={setLogo} />
          <ListRow
            icon={Spline}
            label={t('qr.shareSvg')}
            description={t('qr.svgHint')}
            onPress={shareSvg}
          />
        </ListGroup>
        {isOwnLink && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('qr.hint')}
          </Text>
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  exportLayer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
