import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/account/EmailField';
import { FormScreen } from '../../components/account/FormScreen';
import { Introduction } from '../../components/account/Introduction';
import { PasswordField } from '../../components/account/PasswordField';
import { useAccountForm } from '../../components/account/useAccountForm';
import { Card } from '../../components/Card';
import { showToast } from '../../components/toasts';
import { useSession } from '../../services/providers/SessionProvider';
import { useChangeEmail, useRequestEmailChange } from '../../services/queries/account';
import { emailChangeSchema } from '../../utils/accountSchemas';
import { EmailCodeStep } from './EmailCodeStep';

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, hasPassword } = useSession().user;
  const { mutateAsync: requestChange } = useRequestEmailChange();
  const { mutateAsync: changeEmail } = useChangeEmail();
  const [sentRequest, setSentRequest] = useState(null);
  const form = useAccountForm({
    schema: emailChangeSchema,
    context: { hasPassword },
    defaultValues: { email: '', currentPassword: '' },
    onSubmit: async (request) => {
      await requestChange(request);
      setSentRequest(request);
    },
  });

  async function submitCode(values) {
    await changeEmail(values);
    showToast(t('account.changeEmail.saved'));
    navigation.goBack();
  }

  if (sentRequest) {
    return (
      <EmailCodeStep
        email={sentRequest.email}
        resendCode={() => requestChange(sentRequest)}
        onChangeEmail={() => setSentRequest(null)}
        onSubmit={submitCode}
      />
    );
  }
  return (
    <FormScreen title={t('account.fields.email')} form={form} submitLabel={t('account.code.send')}>
      <Introduction
        icon={Mail}
        title={email ? t('account.changeEmail.change') : t('account.changeEmail.add')}
        message={t('account.changeEmail.message')}
      />
      <Card>
        <EmailField
          control={form.control}
          label={t('account.fields.newEmail')}
          hint={email && t('account.changeEmail.current', { email })}
          autoFocus
          enterKeyHint={hasPassword ? 'next' : 'send'}
          submitBehavior="submit"
          onSubmitEditing={hasPassword ? () => form.setFocus('currentPassword') : form.submit}
        />
        {hasPassword && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t('account.fields.currentPassword')}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
        )}
      </Card>
    </FormScreen>
  );
}
