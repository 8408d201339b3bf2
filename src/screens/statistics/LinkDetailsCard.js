import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../services/i18n/useFormatters';
import { TitledCard } from './TitledCard';

/** Everything that is set on `link`, with its URLs in full. */
export function LinkDetailsCard({ link }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const visibility = link.isPublic ? t('common.public') : t('statistics.details.private');
  const fields = [
    { label: t('statistics.details.linkTitle'), value: link.title },
    { label: t('statistics.details.shortUrl'), value: link.shortUrl, isLtr: true },
    { label: t('statistics.details.destination'), value: link.longUrl, isLtr: true },
    { label: t('statistics.details.fallback'), value: link.fallbackUrl, isLtr: true },
    { label: t('statistics.details.tags'), value: link.tags.join(' · ') },
    { label: t('statistics.details.visibility'), value: visibility },
    { label: t('statistics.details.created'), value: formatDateTime(link.createdAt) },
    {
      label: t('statistics.details.expiry'),
      value: link.expiresAt && formatDateTime(link.expiresAt),
    },
  ];
  return (
    <TitledCard title={t('statistics.details.title')}>
      {fields
        .filter(({ value }) => value)
        .map(({ label, value, isLtr }) => (
          <View key={label}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text selectable isLtr={isLtr}>
              {value}
            </Text>
          </View>
        ))}
    </TitledCard>
  );
}
