import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../components/theme/tokens';

const CORNERS_PATH =
  'M1 23V12Q1 1 12 1H23M77 1H88Q99 1 99 12V23M99 77V88Q99 99 88 99H77M23 99H12Q1 99 1 88V77';
const MAX_WIDTH_RATIO = 0.66;
const MAX_HEIGHT_RATIO = 0.36;

/** Keeps text legible over any camera preview. */
export const SCRIM_COLOR = 'rgba(10, 16, 13, 0.8)';

export function Viewfinder({ isWarningVisible }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * MAX_WIDTH_RATIO, height * MAX_HEIGHT_RATIO);
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={isWarningVisible ? colors.warning : colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.instructions}>
        <Text variant="heading" align="center">
          {t('scan.instruction')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('scan.explanation')}
        </Text>
      </View>
      <View style={styles.warningSlot}>
        {isWarningVisible && (
          <Badge
            tone="warning"
            icon={CircleAlert}
            label={t('scan.notWebAddress')}
            style={styles.warning}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  // Large text takes its height from the frame, since this screen does not scroll.
  frame: { flexShrink: 1 },
  instructions: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: SCRIM_COLOR,
  },
  // Reserved, so that the frame does not move when the warning appears.
  warningSlot: { minHeight: sizes.touchTarget },
  warning: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
