import { StyleSheet, TextInput } from 'react-native';

/** Takes an ISO 8601 time such as 2030-01-31T18:00:00Z. */
function Picker({ value, accessibilityLabel, onChange }) {
  function parseText(text) {
    const time = Date.parse(text);
    if (!Number.isNaN(time)) {
      onChange(time);
    }
  }

  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      defaultValue={new Date(value).toISOString()}
      onChangeText={parseText}
      style={styles.input}
    />
  );
}

export function createFakeDateTimePicker() {
  return { Picker };
}

const styles = StyleSheet.create({
  input: { backgroundColor: '#EBEFE8', borderRadius: 14, color: '#101A15', padding: 16 },
});
