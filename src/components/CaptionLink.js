import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { sizes } from './theme/tokens';
import { Touchable } from './Touchable';

/** Small underlined text with a full-size touch target. */
export function CaptionLink({ label, color = 'textSecondary', weight, style, ...props }) {
  return (
    <Touchable style={[styles.link, props.disabled && styles.disabled, style]} {...props}>
      <Text variant="caption" color={color} weight={weight} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
  label: { textDecorationLine: 'underline' },
});
