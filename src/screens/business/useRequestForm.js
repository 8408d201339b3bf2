import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useFormErrorHandler } from '../../components/useFormErrorHandler';
import { useServices } from '../../services/providers/ServicesProvider';
import { useCreateBusinessRequest } from '../../services/queries/businessRequests';
import { businessRequestSchema } from '../../utils/businessRequestSchema';
import { findLocaleCountry } from '../../utils/countries';

const EMPTY_TEXT_FIELDS = { message: '', taxId: '', legalName: '', address: '' };

export function useRequestForm({ onSent }) {
  const { localization } = useServices();
  const createMutation = useCreateBusinessRequest();
  const form = useForm({
    resolver: yupResolver(businessRequestSchema),
    defaultValues: {
      country: findLocaleCountry(localization.getDeviceLocales()) ?? '',
      ...EMPTY_TEXT_FIELDS,
    },
  });
  const showError = useFormErrorHandler(form);
  const { dirtyFields, errors, isSubmitting } = form.formState;

  async function sendRequest(values) {
    try {
      await createMutation.mutateAsync(values);
    } catch (error) {
      showError(error);
      return;
    }
    form.reset();
    onSent();
  }

  /** Copies the country and invoice details of `request`, which rarely change between requests. */
  function prefillFrom({ country, taxId, legalName, address }) {
    form.reset({
      country,
      message: '',
      taxId: taxId ?? '',
      legalName: legalName ?? '',
      address: address ?? '',
    });
  }

  return {
    form,
    prefillFrom,
    isSubmitting,
    hasUnsentText: Object.keys(EMPTY_TEXT_FIELDS).some((name) => dirtyFields[name]),
    formError: errors.root?.message,
    submit: form.handleSubmit(sendRequest),
  };
}
