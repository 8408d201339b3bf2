import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { HeroPanel } from '../../components/HeroPanel';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { FileName } from './FileName';

const SUCCESS_ICON_SIZE = 28;

function getHeadingKey({ isDryRun, createdCount }) {
  if (createdCount === 0) {
    return 'transfer.review.nothingNew';
  }
  return isDryRun ? 'transfer.review.ready' : 'transfer.review.imported';
}

export function ImportSummary({ fileName, report }) {
  const { t } = useTranslation();
  const { isDryRun, createdCount } = report;
  const heading = t(getHeadingKey(report), { count: createdCount });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heading);
  }, [heading]);

  return (
    <HeroPanel style={styles.panel}>
      <FileName name={fileName} />
      <View style={styles.headingRow}>
        {!isDryRun && createdCount > 0 && (
          <Icon icon={CircleCheck} color="primary" size={SUCCESS_ICON_SIZE} />
        )}
        <Text role="heading" variant="subtitle" style={styles.heading}>
          {heading}
        </Text>
      </View>
      {createdCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t(isDryRun ? 'transfer.review.history' : 'transfer.review.private')}
        </Text>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1 },
});
