import { useTranslation } from 'react-i18next';

import { LabeledValue } from '../../components/LabeledValue';
import { useFormatters } from '../../services/i18n/useFormatters';
import { TitledCard } from './TitledCard';

/** The non-empty fields of `link`, with untruncated URLs. */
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
        .map((field) => (
          <LabeledValue key={field.label} {...field} />
        ))}
    </TitledCard>
  );
}
