import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmailField } from '../../components/account/EmailField';
import { PasswordField } from '../../components/account/PasswordField';
import { useAccountForm } from '../../components/account/useAccountForm';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MessageRow } from '../../components/MessageRow';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { usePasswordSignIn } from '../../services/queries/auth';
import { signInSchema } from '../../utils/accountSchemas';

export function PasswordSignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: usePasswordSignIn().mutateAsync,
  });

  const forgotPasswordButton = (
    <Touchable
      style={styles.forgotPassword}
      onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
    >
      <Text variant="caption" weight={600} color="primary">
        {t('account.signIn.forgotPassword')}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.form}>
      <EmailField
        control={form.control}
        isLabelHidden
        // iOS pairs this field with the password when it offers a saved login.
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        isLabelHidden
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <View>
        <Button label={t('account.continue')} isLoading={form.isSubmitting} onPress={form.submit} />
        <MessageRow action={forgotPasswordButton}>
          <Text variant="caption" color="textSecondary">
            {t('account.signIn.newHere')}
          </Text>
        </MessageRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  forgotPassword: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
});
