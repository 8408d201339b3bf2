import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';

import { FormField } from '../FormField';

export function CodeField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="code"
      label={t('account.code.label')}
      icon={Hash}
      isLtr
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}
