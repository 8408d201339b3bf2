import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/providers/ServicesProvider';
import { linkSchema } from '../../utils/linkForm';
import { useFormErrorHandler } from '../useFormErrorHandler';

const resolver = yupResolver(linkSchema);

/** Returns a validated `form` for a link, and `showError(apiError)` for a failed request. */
export function useLinkForm(defaultValues) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const form = useForm({ defaultValues, resolver });
  const showApiError = useFormErrorHandler(form);

  function showError(error) {
    haptics.notifyWarning();
    if (error.isOffline) {
      // The message remains after reconnection, when "Needs connection" would be wrong.
      form.setError('root', { message: t('links.interrupted') });
    } else {
      showApiError(error);
    }
    // Focusing scrolls to the field, which the expanded options may have moved out of view.
    if (error.details.field) {
      form.setFocus(error.details.field);
    }
  }

  return { form, showError };
}
