import { useState } from 'react';
import { TextInput } from 'react-native';

import { FIELD_BORDER_WIDTH, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { createThemedStyles, useTheme } from './theme/ThemeProvider';
import { MAX_FONT_SCALE, sizes, spacing } from './theme/tokens';
import { getTextStyle } from './theme/typography';

/**
 * Other props, and `ref`, go to the `TextInput`.
 *
 * @param {object} props
 * @param {string} props.label The accessible name. Shown above the field, or as the placeholder
 *   if `isLabelHidden`.
 * @param {boolean} [props.isLtr] For URLs, addresses and codes: Latin font, left to right.
 * @param {boolean} [props.isLeftAligned] For a field inside `LeftToRight`.
 */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  leading,
  trailing,
  hint,
  error,
  isLtr = false,
  isLeftAligned = false,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, script, isRtl, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasLtrValue = isLtr && Boolean(inputProps.value);
  // A line height would misplace the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle(hasLtrValue ? 'latin' : script, 'heading', 400);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      isFocused={isFocused}
      style={[styles.box, Boolean(trailing) && styles.withTrailing]}
    >
      {icon && <Icon icon={icon} color="textSecondary" />}
      {leading}
      <TextInput
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          // Unlike Text, TextInput does not swap 'left' and 'right'.
          { fontFamily, fontSize, textAlign: isRtl && !isLeftAligned ? 'right' : 'left' },
          hasLtrValue && { writingDirection: 'ltr' },
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The input has the padding, so that a press anywhere in its height focuses it.
  box: { paddingVertical: 0 },
  withTrailing: { paddingEnd: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * FIELD_BORDER_WIDTH,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    color: colors.text,
  },
  multiline: { minHeight: 140, paddingVertical: spacing.md, verticalAlign: 'top' },
}));
