import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../components/theme/tokens';
import { BreakdownRow } from './BreakdownRow';

const COLLAPSED_ROW_COUNT = 5;

/** Ranked bars. The server sends only the top rows, so the rest of `rangeClicks` is "Other". */
export function BreakdownList({ rows, rangeClicks }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const otherCount = rows.reduce((remainder, row) => remainder - row.clickCount, rangeClicks);
  const otherRow = { key: 'remainder', label: t('statistics.other'), clickCount: otherCount };
  const allRows = otherCount > 0 ? [...rows, otherRow] : rows;
  const shownRows = isExpanded ? allRows : allRows.slice(0, COLLAPSED_ROW_COUNT);
  const maxCount = Math.max(...shownRows.map((row) => row.clickCount));

  return (
    <View>
      <View role="list" style={styles.list}>
        {shownRows.map((row) => (
          <BreakdownRow key={row.key} row={row} maxCount={maxCount} rangeClicks={rangeClicks} />
        ))}
      </View>
      {allRows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          isCompact
          label={isExpanded ? t('statistics.showLess') : t('statistics.showAll')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  // The button's touch target already pads it.
  toggle: { marginTop: spacing.xs, marginBottom: -spacing.sm },
});
