import { useTranslation } from 'react-i18next';

import { UrlField } from './UrlField';

export function FallbackField({ control }) {
  const { t } = useTranslation();
  return (
    <UrlField
      control={control}
      name="fallbackUrl"
      label={t('links.fallback.label')}
      placeholder={t('links.fallback.placeholder')}
      hint={t('links.fallback.hint')}
      returnKeyType="done"
    />
  );
}
