import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LinkCard } from '../../components/LinkCard';
import { LinkCardSkeleton } from '../../components/LinkCardSkeleton';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useLinks } from '../../services/queries/links';
import { ShortcutTips } from './ShortcutTips';

const RECENT_LINK_COUNT = 3;

export function RecentLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: links, error, refetch } = useLinks();

  if (!links && error) {
    const action = { label: t('common.retry'), onPress: refetch };
    return error.isOffline ? null : <Banner message={t('links.recentFailed')} action={action} />;
  }
  if (links?.length === 0) {
    return <ShortcutTips />;
  }
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t('links.recent')}
        </Text>
        <Button
          variant="text"
          isCompact
          label={t('links.seeAll')}
          onPress={() => navigation.navigate('MyLinks')}
        />
      </View>
      {links ? (
        links.slice(0, RECENT_LINK_COUNT).map((link) => <LinkCard key={link.id} link={link} />)
      ) : (
        <LinkCardSkeleton cardCount={RECENT_LINK_COUNT} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  title: { flex: 1 },
});
