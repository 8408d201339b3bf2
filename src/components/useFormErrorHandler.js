import { useErrorMessage } from '../services/i18n/useErrorMessage';

/**
 * Returns a function that shows an `ApiError` in a react-hook-form `form`: beside the field that
 * `fieldsByCode` or the server names, or else as `formState.errors.root`.
 */
export function useFormErrorHandler(form, fieldsByCode = {}) {
  const getErrorMessage = useErrorMessage();
  return function showError(error) {
    const field = fieldsByCode[error.code] ?? error.details?.field;
    const isFormField = field in form.getValues();
    form.setError(isFormField ? field : 'root', { message: getErrorMessage(error) });
  };
}
