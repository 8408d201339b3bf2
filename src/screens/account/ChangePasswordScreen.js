import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/account/FormScreen';
import { Introduction } from '../../components/account/Introduction';
import { PasswordField } from '../../components/account/PasswordField';
import { useAccountForm } from '../../components/account/useAccountForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showToast } from '../../components/toasts';
import { useSession } from '../../services/providers/SessionProvider';
import { useChangePassword } from '../../services/queries/account';
import { passwordChangeSchema } from '../../utils/accountSchemas';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, hasPassword } = useSession().user;
  const { mutateAsync: changePassword } = useChangePassword();
  const form = useAccountForm({
    schema: passwordChangeSchema,
    context: { hasPassword },
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (values) => {
      await changePassword(values);
      showToast(t('account.password.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('account.fields.password')} form={form} submitLabel={t('common.save')}>
      <Introduction
        icon={Lock}
        title={hasPassword ? t('account.password.change') : t('account.password.set')}
        message={t('account.password.message')}
      />
      <Card>
        {hasPassword && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t('account.fields.currentPassword')}
            autoFocus
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('account.fields.newPassword')}
          isNew
          autoFocus={!hasPassword}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </Card>
      {hasPassword && (
        <Button
          variant="text"
          isCompact
          label={t('account.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email })}
        />
      )}
    </FormScreen>
  );
}
