import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { DestinationUrl } from '../../components/DestinationUrl';
import { ShortUrl } from '../../components/ShortUrl';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';

export function ImportRow({ row, limitResetAt }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <Card isPadded={false} style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {t('transfer.review.line', { line: row.line })}
      </Text>
      {row.shortUrl && <ShortUrl shortUrl={row.shortUrl} variant="body" slugColor="primary" />}
      {row.reason && (
        <Text weight={500} color={row.outcome === 'refused' ? 'danger' : 'text'}>
          {getErrorMessage({ code: row.reason, details: { resetAt: limitResetAt } })}
        </Text>
      )}
      {Boolean(row.longUrl) && <DestinationUrl longUrl={row.longUrl} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
