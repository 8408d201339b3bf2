import AtSign from 'lucide-react-native/icons/at-sign';
import { useTranslation } from 'react-i18next';

import { FormField } from '../FormField';

export function UsernameField({ form, ...props }) {
  const { t } = useTranslation();
  return (
    <FormField
      control={form.control}
      name="username"
      label={t('account.username.label')}
      hint={t('account.username.hint')}
      icon={AtSign}
      isLtr
      // The e-mail address signs in, so a password manager must not save this as the login.
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={form.submit}
      {...props}
    />
  );
}
