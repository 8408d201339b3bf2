import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DestinationUrl } from '../../components/DestinationUrl';
import { ShortUrl } from '../../components/ShortUrl';
import { spacing } from '../../components/theme/tokens';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useUrlActions } from '../../components/useUrlActions';
import { getLinkTitle } from '../../utils/displayUrl';

export function LinkSummary({ link }) {
  const { t } = useTranslation();
  const { openUrl } = useUrlActions();
  const title = getLinkTitle(link);
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        aria-label={t('common.openDestination', { title })}
        onPress={() => openUrl(link.longUrl)}
      >
        <Thumbnail link={link} />
      </Touchable>
      <View style={styles.urls}>
        <ShortUrl shortUrl={link.shortUrl} variant="subtitle" />
        <DestinationUrl longUrl={link.longUrl} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  urls: { flex: 1 },
});
