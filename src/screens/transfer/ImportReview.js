import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { ImportActions } from './ImportActions';
import { ImportNotices } from './ImportNotices';
import { ImportRow } from './ImportRow';
import { ImportSummary } from './ImportSummary';
import { useImportReport } from './useImportReport';

const OUTCOMES = ['created', 'skipped', 'refused'];
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function getRowCount(report, outcome) {
  return report[`${outcome}Count`];
}

/** A preview opens on its refused rows, which the member can still correct. */
function getDefaultOutcome(report) {
  const outcomes = report.isDryRun ? ['refused', ...OUTCOMES] : OUTCOMES;
  return outcomes.find((outcome) => getRowCount(report, outcome) > 0);
}

/** The preview of `file`, and then the result of importing it. Going back calls `onClose`. */
export function ImportReview({ file, initialReport, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { report, importFile, isPending, error } = useImportReport(file, initialReport);
  const [selectedOutcome, setSelectedOutcome] = useState(null);

  usePreventRemove(true, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? onClose() : navigation.dispatch(action),
  );

  const outcome = selectedOutcome ?? getDefaultOutcome(report);
  const rows = useMemo(
    () => report.rows.filter((row) => row.outcome === outcome),
    [report, outcome],
  );
  const options = OUTCOMES.map((value) => ({
    value,
    label: t(`transfer.outcomes.${value}`, { total: getRowCount(report, value) }),
  }));

  return (
    <Screen
      title={t('transfer.review.title')}
      isScrollable={false}
      footer={
        <ImportActions
          report={report}
          isPending={isPending}
          error={error}
          onImport={importFile}
          onClose={onClose}
        />
      }
    >
      <FlashList
        // The result starts at the top, where its summary is.
        key={report.isDryRun ? 'preview' : 'result'}
        data={rows}
        renderItem={({ item }) => <ImportRow row={item} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportSummary fileName={file.name} report={report} />
            <ImportNotices report={report} />
            <SegmentedControl
              label={t('transfer.review.rows')}
              options={options}
              value={outcome}
              onChange={setSelectedOutcome}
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
