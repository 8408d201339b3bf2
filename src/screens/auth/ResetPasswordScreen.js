import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/account/EmailField';
import { FormScreen } from '../../components/account/FormScreen';
import { Introduction } from '../../components/account/Introduction';
import { useAccountForm } from '../../components/account/useAccountForm';
import { Card } from '../../components/Card';
import { useRequestPasswordReset } from '../../services/queries/auth';
import { emailSchema } from '../../utils/accountSchemas';
import { NewPasswordStep } from './NewPasswordStep';

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const { mutateAsync: requestReset } = useRequestPasswordReset();
  const [recipient, setRecipient] = useState(null);
  const form = useAccountForm({
    schema: emailSchema,
    defaultValues: { email: route.params?.email ?? '' },
    onSubmit: async ({ email }) => {
      await requestReset({ email });
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <NewPasswordStep
        email={recipient}
        resendCode={() => requestReset({ email: recipient })}
        onChangeEmail={() => setRecipient(null)}
      />
    );
  }
  return (
    <FormScreen title={t('account.reset.title')} form={form} submitLabel={t('account.code.send')}>
      <Introduction
        icon={KeyRound}
        title={t('account.reset.heading')}
        message={t('account.reset.message')}
      />
      <Card>
        <EmailField
          control={form.control}
          autoFocus={!route.params?.email}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
