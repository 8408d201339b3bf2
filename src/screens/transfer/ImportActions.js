import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';

export function ImportActions({ file, report, linkImport, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();

  if (!report.isDryRun) {
    return (
      <Button
        label={t('transfer.review.showLinks')}
        onPress={() => navigation.popTo('Tabs', { screen: 'MyLinks' })}
      />
    );
  }
  if (report.createdCount === 0) {
    return (
      <Button variant="secondary" label={t('transfer.review.chooseAnother')} onPress={onClose} />
    );
  }
  return (
    <>
      {linkImport.isError && <FieldError message={getErrorMessage(linkImport.error)} />}
      <Button
        label={t('transfer.review.confirm')}
        isLoading={linkImport.isPending}
        onPress={() => linkImport.mutate(file)}
      />
    </>
  );
}
