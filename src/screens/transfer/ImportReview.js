import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useImportLinks } from '../../services/queries/transfer';
import { useRefetchOnFocus } from '../../services/queries/useRefetchOnFocus';
import { ImportActions } from './ImportActions';
import { ImportRow } from './ImportRow';
import { ImportSummary } from './ImportSummary';

const OUTCOMES = ['created', 'skipped', 'refused'];

/** Refused rows need the member's attention, so they are shown first. */
function getDefaultOutcome(report) {
  return ['refused', 'created', 'skipped'].find((outcome) => report[`${outcome}Count`] > 0);
}

/** The preview of `file`, and then the result of importing it. */
export function ImportReview({ file, firstPreview, onClose }) {
  const { t } = useTranslation();
  const preview = useImportLinks({ isDryRun: true });
  const linkImport = useImportLinks({ isDryRun: false });
  const [chosenOutcome, setChosenOutcome] = useState(null);

  // The member may return with a verified domain, which changes the preview.
  useRefetchOnFocus(() => preview.mutate(file));

  const report = linkImport.data ?? preview.data ?? firstPreview;
  const outcome = chosenOutcome ?? getDefaultOutcome(report);
  const rows = useMemo(
    () => report.rows.filter((row) => row.outcome === outcome),
    [report, outcome],
  );
  const options = OUTCOMES.map((value) => ({
    value,
    label: t(`transfer.outcomes.${value}`, { total: report[`${value}Count`] }),
  }));

  return (
    <Screen
      title={t('transfer.review.title')}
      isScrollable={false}
      onBack={onClose}
      footer={
        <ImportActions file={file} report={report} linkImport={linkImport} onClose={onClose} />
      }
    >
      <FlashList
        data={rows}
        renderItem={({ item }) => <ImportRow row={item} limitResetAt={report.limitResetAt} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportSummary fileName={file.name} report={report} />
            <SegmentedControl
              label={t('transfer.review.rows')}
              options={options}
              value={outcome}
              onChange={setChosenOutcome}
            />
          </View>
        }
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('transfer.review.noRows')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  empty: { padding: spacing.xl },
});
