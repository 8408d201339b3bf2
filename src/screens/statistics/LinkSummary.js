import { StyleSheet, View } from 'react-native';

import { DestinationThumbnail } from '../../components/DestinationThumbnail';
import { DestinationUrl } from '../../components/DestinationUrl';
import { ShortUrl } from '../../components/ShortUrl';
import { spacing } from '../../components/theme/tokens';

export function LinkSummary({ link }) {
  return (
    <View style={styles.row}>
      <DestinationThumbnail link={link} />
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
