import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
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
  return (
    <View style={styles.fact}>
      <Icon icon={icon} color="textSecondary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  fact: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
