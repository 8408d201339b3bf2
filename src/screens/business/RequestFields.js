import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { INVOICE_COUNTRY, MAX_INVOICE_TEXT_LENGTH } from '../../utils/businessRequestSchema';
import { CountryField } from './CountryField';

// A RUC's 13 digits, and the separators of a pasted one.
const MAX_TAX_ID_LENGTH = 20;

function InvoiceFields({ form: { control, setFocus } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon={ReceiptText}
        label={t('business.form.invoiceTitle')}
        description={t('business.form.invoiceHint')}
      />
      <FormField
        control={control}
        name="taxId"
        label={t('business.form.taxId')}
        isLtr
        inputMode="numeric"
        maxLength={MAX_TAX_ID_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('legalName')}
      />
      <FormField
        control={control}
        name="legalName"
        label={t('business.form.legalName')}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        maxLength={MAX_INVOICE_TEXT_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormField
        control={control}
        name="address"
        label={t('business.form.address')}
        autoComplete="street-address"
        maxLength={MAX_INVOICE_TEXT_LENGTH}
        returnKeyType="done"
      />
    </Card>
  );
}

export function RequestFields({ form, replyAddress, autoFocus }) {
  const { t } = useTranslation();
  const country = useWatch({ control: form.control, name: 'country' });
  return (
    <>
      <Card>
        <CountryField control={form.control} />
        <FormField
          control={form.control}
          name="message"
          label={t('business.form.message')}
          placeholder={t('business.form.messagePlaceholder')}
          hint={replyAddress && t('business.form.replyHint', { email: replyAddress })}
          multiline
          autoFocus={autoFocus}
        />
      </Card>
      {country === INVOICE_COUNTRY && <InvoiceFields form={form} />}
    </>
  );
}
