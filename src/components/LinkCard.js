import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../services/i18n/useFormatters';
import { usePreviewPolling } from '../services/queries/links';
import { getLinkTitle, removeScheme } from '../utils/displayUrl';
import { Badge } from './Badge';
import { Card } from './Card';
import { DestinationThumbnail } from './DestinationThumbnail';
import { useIsTextLarge } from './fontScale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { getLinkStatus } from './linkStatus';
import { ShortUrl } from './ShortUrl';
import { Text } from './Text';
import { sizes, spacing } from './theme/tokens';
import { Touchable } from './Touchable';
import { useUrlActions } from './useUrlActions';

// Each search has its own copies of the links, so props are compared by value.
function hasEqualLink(previousProps, { link }) {
  return replaceEqualDeep(previousProps.link, link) === previousProps.link;
}

/** One of the member's links. The card opens Link detail, and its thumbnail the destination. */
export const LinkCard = memo(function LinkCard({ link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatRecentDate } = useFormatters();
  const { copyText } = useUrlActions();
  // Beside the click count, large text would leave the title only a few characters.
  const isStacked = useIsTextLarge();
  usePreviewPolling(link);

  const title = getLinkTitle(link);
  const creationDate = formatRecentDate(link.createdAt);
  const status = getLinkStatus(link);
  const summaryParts = [
    title,
    removeScheme(link.shortUrl),
    t('common.clickCount', { count: link.clicks }),
    creationDate,
    link.isPublic && t('common.public'),
    status && t(status.labelKey),
  ];

  // The three buttons are siblings, because screen readers cannot reach a nested button.
  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={summaryParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('LinkDetail', { linkId: link.id })}
        style={styles.body}
      >
        <View style={isStacked ? styles.stackedHeader : styles.header}>
          <Text
            variant="heading"
            numberOfLines={isStacked ? 2 : 1}
            style={!isStacked && styles.title}
          >
            {title}
          </Text>
          <Badge icon={ChartNoAxesColumn} label={formatNumber(link.clicks)} />
        </View>
        <View style={styles.details}>
          <ShortUrl shortUrl={link.shortUrl} slugColor="primary" />
          <View style={styles.metadata}>
            <Text variant="caption" color="textSecondary">
              {creationDate}
            </Text>
            {link.isPublic && <Icon icon={Globe} color="textSecondary" size={sizes.smallIcon} />}
            {status && (
              <View style={styles.status}>
                <Icon icon={status.icon} color={status.tone} size={sizes.smallIcon} />
                <Text variant="caption" weight={500} color={status.tone} style={styles.statusLabel}>
                  {t(status.labelKey)}
                </Text>
              </View>
            )}
          </View>
        </View>
      </Touchable>
      <View style={styles.thumbnailColumn}>
        <DestinationThumbnail link={link} />
      </View>
      <IconButton
        variant="plain"
        icon={Copy}
        label={t('common.copyUrl', { url: removeScheme(link.shortUrl) })}
        onPress={() => copyText(link.shortUrl)}
        style={styles.copyButton}
      />
    </Card>
  );
}, hasEqualLink);

const styles = StyleSheet.create({
  body: {
    paddingVertical: 10,
    paddingStart: sizes.thumbnail + 2 * spacing.md,
    paddingEnd: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedHeader: { alignItems: 'flex-start', gap: spacing.xs },
  title: { flex: 1 },
  details: { gap: 1, paddingEnd: sizes.touchTarget - spacing.sm, paddingBottom: 2 },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusLabel: { flexShrink: 1 },
  thumbnailColumn: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: spacing.md,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  copyButton: { position: 'absolute', end: spacing.xs, bottom: 2 },
});
