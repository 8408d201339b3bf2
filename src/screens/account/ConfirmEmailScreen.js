import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormScreen } from '../../components/account/FormScreen';
import { Introduction } from '../../components/account/Introduction';
import { useAccountForm } from '../../components/account/useAccountForm';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toasts';
import { useSession } from '../../services/providers/SessionProvider';
import { useConfirmEmail, useRequestEmailConfirmation } from '../../services/queries/account';
import { EmailCodeStep } from './EmailCodeStep';

const CODE_LIFETIME_MS = 15 * 60 * 1000;

export function ConfirmEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, createdAt } = useSession().user;
  const { mutateAsync: requestCode } = useRequestEmailConfirmation();
  const { mutateAsync: confirmEmail } = useConfirmEmail();
  // Sign-up mailed a code, which may still be valid.
  const [hasCode, setHasCode] = useState(() => Date.now() - createdAt < CODE_LIFETIME_MS);
  const form = useAccountForm({
    schema: object(),
    onSubmit: async () => {
      await requestCode();
      setHasCode(true);
    },
  });

  async function submitCode(values) {
    await confirmEmail(values);
    showToast(t('account.confirmEmail.saved'));
    navigation.goBack();
  }

  function openEmailChange() {
    navigation.replace('ChangeEmail');
  }

  if (hasCode) {
    return (
      <EmailCodeStep
        email={email}
        resendCode={requestCode}
        onChangeEmail={openEmailChange}
        onSubmit={submitCode}
      />
    );
  }
  return (
    <FormScreen title={t('account.fields.email')} form={form} submitLabel={t('account.code.send')}>
      <Introduction
        icon={Mail}
        title={t('account.confirmEmail.title')}
        message={t('account.confirmEmail.message', { email })}
      />
      <Button variant="secondary" label={t('account.useAnotherEmail')} onPress={openEmailChange} />
    </FormScreen>
  );
}
