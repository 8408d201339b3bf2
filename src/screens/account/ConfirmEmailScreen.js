import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toasts';
import { useSession } from '../../services/providers/SessionProvider';
import { useConfirmEmail, useRequestEmailConfirmation } from '../../services/queries/account';
import { EmailCodeStep } from './EmailCodeStep';

/** Takes the code that sign-up or `UnconfirmedEmailCard` requested. */
export function ConfirmEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const { mutateAsync: requestCode } = useRequestEmailConfirmation();
  const { mutateAsync: confirmEmail } = useConfirmEmail();

  async function submitCode(values) {
    await confirmEmail(values);
    showToast(t('account.confirmEmail.saved'));
    navigation.goBack();
  }

  return (
    <EmailCodeStep
      email={email}
      resendCode={requestCode}
      onChangeEmail={() => navigation.replace('ChangeEmail')}
      onSubmit={submitCode}
    />
  );
}
