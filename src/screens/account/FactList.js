import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { FirstLineIcon } from '../../components/FirstLineIcon';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/ThemeProvider';
import { spacing } from '../../components/theme/tokens';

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
  return (
    <View style={styles.fact}>
      <FirstLineIcon script={script} textVariant="body" icon={icon} color="textSecondary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  fact: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
