import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DestinationThumbnail } from '../../components/DestinationThumbnail';
import { DestinationUrl } from '../../components/DestinationUrl';
import { Icon } from '../../components/Icon';
import { ShortUrl } from '../../components/ShortUrl';
import { spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { removeScheme } from '../../utils/displayUrl';

/** The thumbnail opens the destination, and the URLs open Edit link. */
export function LinkSummary({ link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <DestinationThumbnail link={link} />
      <Touchable
        aria-label={[link.shortUrl, link.longUrl].map(removeScheme).join(', ')}
        accessibilityHint={t('links.edit.title')}
        onPress={() => navigation.navigate('EditLink', { linkId: link.id })}
        style={styles.urls}
      >
        <ShortUrl shortUrl={link.shortUrl} variant="subtitle" />
        <DestinationUrl
          longUrl={link.longUrl}
          trailing={<Icon icon={Pencil} color="primary" size={16} />}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  urls: { flex: 1 },
});
