import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { HeroPanel } from '../../components/HeroPanel';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { showErrorToast } from '../../components/toasts';
import { useIsOnline } from '../../services/api/connectivity';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useServices } from '../../services/providers/ServicesProvider';
import { useImportLinks } from '../../services/queries/transfer';
import { FileName } from './FileName';

/** Calls `onPreview(file, report)` once the server has read the chosen file. */
export function ImportPanel({ onPreview }) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const preview = useImportLinks({ isDryRun: true });

  async function chooseFile() {
    try {
      const file = await documents.pickCsvFile();
      if (file) {
        preview.mutate(file, { onSuccess: (report) => onPreview(file, report) });
      }
    } catch {
      showErrorToast(t('transfer.import.pickFailed'));
    }
  }

  return (
    <HeroPanel style={styles.panel}>
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle">
          {t('transfer.import.title')}
        </Text>
        <Text color="textSecondary">{t('transfer.import.description')}</Text>
      </View>
      <Button
        icon={FileUp}
        label={t(preview.isPending ? 'transfer.import.reading' : 'transfer.import.chooseFile')}
        isLoading={preview.isPending}
        isDisabled={!isOnline}
        onPress={chooseFile}
      />
      {preview.isIdle ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('transfer.import.limits')}
        </Text>
      ) : (
        <FileName name={preview.variables.name} />
      )}
      {preview.isError && <FieldError message={getErrorMessage(preview.error)} />}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xl },
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
});
