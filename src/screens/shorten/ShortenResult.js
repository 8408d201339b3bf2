import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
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
import { useLink } from '../../services/queries/links';
import { useRefetchOnFocus } from '../../services/queries/useRefetchOnFocus';
import { RecentLinks } from './RecentLinks';

/** The new link, with any later edits. Once it is deleted, the recent links replace it. */
export function ShortenResult({ link: createdLink, isCopied, onLayout }) {
  const { t } = useTranslation();
  const { data: link = createdLink, error, refetch } = useLink(createdLink.id);
  // The link may have been deleted on another screen.
  useRefetchOnFocus(refetch);
  const status = isCopied ? t('common.copied') : t('links.ready');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${status}. ${createdLink.shortUrl}`);
  }, [status, createdLink]);

  if (error?.code === 'link_not_found') {
    return <RecentLinks />;
  }
  return (
    <>
      <HeroPanel onLayout={onLayout}>
        <View style={styles.summary}>
          <View style={styles.status}>
            <Icon icon={CircleCheck} color="primary" size={sizes.smallIcon} />
            <Text variant="caption" weight={600} color="primary">
              {status}
            </Text>
          </View>
          <ShortUrl shortUrl={link.shortUrl} variant="subtitle" />
          <DestinationUrl longUrl={link.longUrl} />
        </View>
        <LinkActions link={link} />
      </HeroPanel>
      <AdBanner />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
