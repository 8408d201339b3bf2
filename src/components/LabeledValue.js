import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** A selectable `value` under its `label`. Other props go to the value's `Text`. */
export function LabeledValue({ label, value, ...textProps }) {
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable {...textProps}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
});
