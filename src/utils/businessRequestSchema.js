import { string } from 'yup';

import { supportSchema } from './accountSchemas';

/** Customers in this country receive tax invoices, which need their tax details. */
export const INVOICE_COUNTRY = 'EC';
export const MAX_INVOICE_TEXT_LENGTH = 300;

// The server also checks the province and the check digit.
const TAX_ID_PATTERN = /^\d{10}(\d{3})?$/;

function defineInvoiceField(addRules) {
  return string().when('country', {
    is: INVOICE_COUNTRY,
    then: (field) => addRules(field.trim()),
    otherwise: (field) => field.strip(),
  });
}

/** The support form's message, with a country and Ecuador's invoice details. */
export const businessRequestSchema = supportSchema.shape({
  country: string().required('business.form.countryRequired'),
  taxId: defineInvoiceField((field) =>
    field
      .transform((text) => text.replace(/[\s.-]/g, ''))
      .matches(TAX_ID_PATTERN, 'business.form.taxIdFormat'),
  ),
  legalName: defineInvoiceField((field) => field.required('business.form.legalNameRequired')),
  address: defineInvoiceField((field) => field.required('business.form.addressRequired')),
});
