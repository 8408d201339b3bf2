import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsOnline } from '../../services/api/connectivity';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';

export function ImportActions({ report, isPending, error, onImport, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!report.isDryRun) {
    return (
      <Button
        label={t('transfer.review.showLinks')}
        isLoading={isPending}
        onPress={() => navigation.popTo('Tabs', { screen: 'MyLinks' })}
      />
    );
  }
  if (report.createdCount === 0) {
    return (
      <Button label={t('transfer.review.chooseAnother')} isLoading={isPending} onPress={onClose} />
    );
  }
  return (
    <>
      <OfflineBanner message={t('errors.offline')} />
      {isOnline && error && <FieldError message={getErrorMessage(error)} />}
      <Button
        label={t('transfer.review.confirm', { count: report.createdCount })}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={onImport}
      />
    </>
  );
}
