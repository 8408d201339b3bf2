import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { useFontScale } from '../../components/fontScale';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/ThemeProvider';
import { spacing } from '../../components/theme/tokens';
import { getTextStyle } from '../../components/theme/typography';

/** A card of `Fact` rows. */
export function FactList({ title, children }) {
  return (
    <Card style={styles.card}>
      {title && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </Card>
  );
}

export function Fact({ icon, text }) {
  const { script } = useTheme();
  const firstLineHeight = getTextStyle(script, 'body').lineHeight * useFontScale();
  return (
    <View style={styles.fact}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon icon={icon} color="textSecondary" />
      </View>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  fact: { flexDirection: 'row', gap: spacing.md },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
