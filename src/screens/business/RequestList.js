import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useFormatters } from '../../services/i18n/useFormatters';
import { getCountryName } from '../../utils/countries';

const BADGES_BY_STATUS = {
  new: { tone: 'warning', icon: Clock },
  contacted: { tone: 'neutral', icon: MailOpen },
  invoiced: { tone: 'success', icon: Check },
};

function RequestCard({ request }) {
  const { t, i18n } = useTranslation();
  const { formatRecentDate } = useFormatters();
  const { status, message, country, createdAt, invoiceNumber } = request;
  return (
    <Card>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {`${formatRecentDate(createdAt)} · ${getCountryName(country, i18n.language)}`}
        </Text>
        <Badge label={t(`business.status.${status}`)} {...BADGES_BY_STATUS[status]} />
      </View>
      <Text numberOfLines={4}>{message}</Text>
      <Text variant="caption" weight={500} color={invoiceNumber ? 'primary' : 'textSecondary'}>
        {t(`business.statusHint.${status}`, { invoiceNumber })}
      </Text>
    </Card>
  );
}

function RequestSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="40%" />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Card>
    </Skeleton>
  );
}

export function RequestList({ query }) {
  const { t } = useTranslation();
  const { data: requests } = query;

  if (!requests && query.isError) {
    return (
      <Banner
        message={t('business.requestsFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (!requests) {
    return <RequestSkeleton />;
  }
  if (requests.length === 0) {
    return null;
  }
  return (
    <>
      <Text role="heading" variant="heading" style={styles.heading}>
        {t('business.requests')}
      </Text>
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.loadMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
