import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AdBanner } from '../../components/AdBanner';
import { DestinationUrl } from '../../components/DestinationUrl';
import { HeroPanel } from '../../components/HeroPanel';
import { Icon } from '../../components/Icon';
import { LinkActions } from '../../components/LinkActions';
import { ShortUrl } from '../../components/ShortUrl';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useLink } from '../../services/queries/links';
import { useRefetchOnFocus } from '../../services/queries/useRefetchOnFocus';
import { removeScheme } from '../../utils/displayUrl';
import { RecentLinks } from './RecentLinks';

/** The new link, with any later edits. Once it is deleted, the recent links replace it. */
export function ShortenResult({ link: createdLink, isCopied, onLayout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: link = createdLink, error, refetch } = useLink(createdLink.id);
  // The link may have been deleted on another screen.
  useRefetchOnFocus(refetch);
  const initialStatus = isCopied ? t('common.copied') : t('links.ready');
  // The member may copy something else on another screen.
  const [hasLeftScreen, setHasLeftScreen] = useState(false);
  useEffect(() => navigation.addListener('blur', () => setHasLeftScreen(true)), [navigation]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${initialStatus}. ${createdLink.shortUrl}`);
  }, [initialStatus, createdLink]);

  if (error?.code === 'link_not_found') {
    return <RecentLinks />;
  }
  return (
    <>
      <HeroPanel onLayout={onLayout}>
        <Touchable
          aria-label={[link.shortUrl, link.longUrl].map(removeScheme).join(', ')}
          accessibilityHint={t('statistics.details.title')}
          onPress={() => navigation.navigate('LinkDetail', { linkId: link.id })}
          style={styles.summary}
        >
          <View style={styles.status}>
            <Icon icon={CircleCheck} color="primary" size={sizes.smallIcon} />
            <Text variant="caption" weight={600} color="primary" style={styles.statusLabel}>
              {hasLeftScreen ? t('links.ready') : initialStatus}
            </Text>
            <Icon icon={ChevronRight} color="textSecondary" size={18} isDirectional />
          </View>
          <ShortUrl shortUrl={link.shortUrl} variant="subtitle" />
          <DestinationUrl longUrl={link.longUrl} />
        </Touchable>
        <LinkActions link={link} />
      </HeroPanel>
      <AdBanner />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusLabel: { flex: 1 },
});
