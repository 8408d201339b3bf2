import { useTranslation } from 'react-i18next';

import { CodeField } from '../../components/account/CodeField';
import { CodeStep } from '../../components/account/CodeStep';
import { useAccountForm } from '../../components/account/useAccountForm';
import { codeSchema } from '../../utils/accountSchemas';

/** Takes the code that was mailed to `email`, and passes `{code}` to the async `onSubmit`. */
export function EmailCodeStep({ email, onSubmit, ...stepProps }) {
  const { t } = useTranslation();
  const form = useAccountForm({ schema: codeSchema, defaultValues: { code: '' }, onSubmit });
  return (
    <CodeStep
      title={t('account.fields.email')}
      message={t('account.code.sent', { email })}
      form={form}
      submitLabel={t('account.confirm')}
      {...stepProps}
    >
      <CodeField control={form.control} onComplete={form.submit} />
    </CodeStep>
  );
}
