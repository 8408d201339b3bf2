import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeProvider';
import { COMPACT_FONT_SCALE_LIMIT, radius, spacing } from './theme/tokens';
import { Touchable } from './Touchable';
import { useUrlActions } from './useUrlActions';

function ActionTile({ icon, label, isPrimary = false, onPress }) {
  const styles = useStyles();
  const color = isPrimary ? 'onPrimary' : 'text';
  return (
    <Touchable onPress={onPress} style={[styles.tile, isPrimary && styles.primaryTile]}>
      <Icon icon={icon} color={color} />
      <Text
        variant="caption"
        weight={500}
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Copy, Share, Open and QR for the `shortUrl` of a link or post. */
export function LinkActions({ link: { shortUrl, title, ownerId } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { copyText, shareUrl, openUrl } = useUrlActions();
  // The API sends `ownerId` with the member's own links, and never with a post.
  const isOwnLink = ownerId !== undefined;
  return (
    <View style={styles.row}>
      <ActionTile
        isPrimary
        icon={Copy}
        label={t('common.copy')}
        onPress={() => copyText(shortUrl)}
      />
      <ActionTile icon={Share} label={t('common.share')} onPress={() => shareUrl(shortUrl)} />
      <ActionTile icon={ExternalLink} label={t('common.open')} onPress={() => openUrl(shortUrl)} />
      <ActionTile
        icon={QrCode}
        label={t('common.qr')}
        onPress={() => navigation.navigate('Qr', { shortUrl, title, isOwnLink })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    // A tile with a long label takes width from the others.
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  // Keeps the tiles with short labels equally wide.
  label: { minWidth: 38, maxWidth: '100%' },
  primaryTile: { backgroundColor: colors.primary },
}));
