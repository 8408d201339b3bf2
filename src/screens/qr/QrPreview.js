import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroPanel } from '../../components/HeroPanel';
import { ShortUrl } from '../../components/ShortUrl';
import { Text } from '../../components/Text';
import { radius, spacing } from '../../components/theme/tokens';
import { QrImage } from './QrImage';

const MAX_WIDTH_RATIO = 0.74;
// Keeps the options in view on a short screen.
const MAX_HEIGHT_RATIO = 0.3;

export function QrPreview({ qrCode, shortUrl, title }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(width * MAX_WIDTH_RATIO, height * MAX_HEIGHT_RATIO));
  return (
    <HeroPanel isLarge style={styles.panel}>
      <View
        accessible
        role="img"
        aria-label={t('qr.imageLabel', { url: shortUrl })}
        style={styles.image}
      >
        <QrImage qrCode={qrCode} size={size} />
      </View>
      <View>
        <ShortUrl shortUrl={shortUrl} variant="subtitle" isCentered />
        {Boolean(title) && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  image: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
});
