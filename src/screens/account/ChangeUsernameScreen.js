import AtSign from 'lucide-react-native/icons/at-sign';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/account/FormScreen';
import { Introduction } from '../../components/account/Introduction';
import { useAccountForm } from '../../components/account/useAccountForm';
import { UsernameField } from '../../components/account/UsernameField';
import { Card } from '../../components/Card';
import { showToast } from '../../components/toasts';
import { useSession } from '../../services/providers/SessionProvider';
import { useSetUsername } from '../../services/queries/account';
import { usernameSchema } from '../../utils/accountSchemas';

export function ChangeUsernameScreen({ navigation }) {
  const { t } = useTranslation();
  const { username } = useSession().user;
  const { mutateAsync: setUsername } = useSetUsername();
  const form = useAccountForm({
    schema: usernameSchema,
    defaultValues: { username },
    onSubmit: async (values) => {
      await setUsername(values);
      showToast(t('account.username.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('account.username.label')} form={form} submitLabel={t('common.save')}>
      <Introduction
        icon={AtSign}
        title={t('account.username.title')}
        message={t('account.username.changeMessage')}
      />
      <Card>
        <UsernameField form={form} autoFocus />
      </Card>
    </FormScreen>
  );
}
