import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { FormField } from '../FormField';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('account.fields.email')}
      icon={Mail}
      isLtr
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
