import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../services/api/connectivity';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useExportLinks } from '../../services/queries/transfer';

export function ExportCard() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const linkExport = useExportLinks();

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('transfer.export.title')}
      </Text>
      <Text color="textSecondary">{t('transfer.export.description')}</Text>
      {/* Below the button, the error would be off the screen on a small phone. */}
      {linkExport.isError && <FieldError message={getErrorMessage(linkExport.error)} />}
      <Button
        variant="muted"
        icon={Share}
        label={t('transfer.export.action')}
        isLoading={linkExport.isPending}
        isDisabled={!isOnline}
        onPress={() => linkExport.mutate()}
      />
    </Card>
  );
}
