import { useTranslation } from 'react-i18next';

import { CodeField } from '../../components/account/CodeField';
import { CodeStep } from '../../components/account/CodeStep';
import { PasswordField } from '../../components/account/PasswordField';
import { useAccountForm } from '../../components/account/useAccountForm';
import { showToast } from '../../components/toasts';
import { useResetPassword } from '../../services/queries/auth';
import { passwordResetSchema } from '../../utils/accountSchemas';

export function NewPasswordStep({ email, ...stepProps }) {
  const { t } = useTranslation();
  const { mutateAsync: resetPassword } = useResetPassword();
  const form = useAccountForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: async (values) => {
      await resetPassword({ email, ...values });
      showToast(t('account.password.saved'));
    },
  });

  return (
    <CodeStep
      title={t('account.reset.title')}
      message={t('account.reset.codeSent', { email })}
      form={form}
      submitLabel={t('account.reset.submit')}
      {...stepProps}
    >
      <CodeField control={form.control} onComplete={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.newPassword')}
        isNew
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </CodeStep>
  );
}
