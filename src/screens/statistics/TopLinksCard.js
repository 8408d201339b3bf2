import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../../components/fontScale';
import { Icon } from '../../components/Icon';
import { ShortUrl } from '../../components/ShortUrl';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../services/i18n/useFormatters';
import { getLinkTitle, removeScheme } from '../../utils/displayUrl';
import { TitledCard } from './TitledCard';

function TopLinkRow({ link, clickCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const isStacked = useIsTextLarge();
  const title = getLinkTitle(link);
  const clicks = t('common.clickCount', { count: clickCount });
  return (
    <Touchable
      aria-label={[title, removeScheme(link.shortUrl), clicks].join(', ')}
      onPress={() => navigation.navigate('LinkDetail', { linkId: link.id })}
      style={styles.row}
    >
      <Thumbnail link={link} size={sizes.touchTarget} />
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text weight={500} numberOfLines={isStacked ? 2 : 1} style={styles.title}>
            {title}
          </Text>
          {!isStacked && <Text weight={600}>{formatNumber(clickCount)}</Text>}
          <Icon icon={ChevronRight} color="textSecondary" size={18} isDirectional />
        </View>
        <ShortUrl shortUrl={link.shortUrl} slugColor="primary" />
        {isStacked && <Text weight={600}>{clicks}</Text>}
      </View>
    </Touchable>
  );
}

export function TopLinksCard({ topLinks }) {
  const { t } = useTranslation();
  return (
    <TitledCard title={t('statistics.topLinks')}>
      {topLinks.map(({ link, clickCount }) => (
        <TopLinkRow key={link.id} link={link} clickCount={clickCount} />
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, marginEnd: spacing.xs },
});
