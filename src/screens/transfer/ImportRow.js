import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DestinationUrl } from '../../components/DestinationUrl';
import { useIsTextLarge } from '../../components/fontScale';
import { Icon } from '../../components/Icon';
import { ShortUrl } from '../../components/ShortUrl';
import { Text } from '../../components/Text';
import { TONES } from '../../components/theme/palettes';
import { useTheme } from '../../components/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../components/theme/tokens';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { getLinkTitle } from '../../utils/displayUrl';

const OUTCOME_STYLES = {
  created: { icon: Check, tone: TONES.success },
  skipped: { icon: Minus, tone: TONES.neutral },
  refused: { icon: X, tone: TONES.danger },
};

export function ImportRow({ row }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const isStacked = useIsTextLarge();
  const { icon, tone } = OUTCOME_STYLES[row.outcome];

  /** `transfer.reasons` rewords the errors whose usual text assumes a form field. */
  function getReasonMessage(code) {
    return t(`transfer.reasons.${code}`, { defaultValue: getErrorMessage({ code }) });
  }

  return (
    <Card accessible isPadded={false} style={styles.card}>
      <View style={[styles.outcome, { backgroundColor: colors[tone.background] }]}>
        <Icon icon={icon} color={tone.text} size={sizes.smallIcon} />
      </View>
      <View style={styles.details}>
        <View style={!isStacked && styles.titleRow}>
          <Text weight={600} numberOfLines={isStacked ? 2 : 1} style={!isStacked && styles.title}>
            {getLinkTitle(row)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('transfer.review.line', { line: row.line })}
          </Text>
        </View>
        {row.shortUrl && (
          <ShortUrl shortUrl={row.shortUrl} slugColor={row.reason ? 'text' : 'primary'} />
        )}
        {Boolean(row.longUrl) && <DestinationUrl longUrl={row.longUrl} />}
        {row.reason && (
          <Text variant="caption" weight={500} color={tone.text} style={styles.reason}>
            {getReasonMessage(row.reason)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  outcome: { padding: spacing.xs, borderRadius: radius.pill },
  details: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  reason: { marginTop: spacing.xs },
});
