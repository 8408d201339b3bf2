import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { codeSchema } from '../../utils/accountSchemas';
import { FormField } from '../FormField';

/** Calls `onComplete` at the sixth digit, because the number pad of iOS has no return key. */
export function CodeField({ onComplete, ...props }) {
  const { t } = useTranslation();
  return (
    <FormField
      name="code"
      label={t('account.code.label')}
      placeholder="••••••"
      inputStyle={styles.input}
      isLtr
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onChangeText={(code) => codeSchema.isValidSync({ code }) && onComplete()}
      onSubmitEditing={onComplete}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
