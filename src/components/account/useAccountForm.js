import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useFormErrorHandler } from '../useFormErrorHandler';

/**
 * Returns a react-hook-form form with `submit`, `isSubmitting` and `errorMessage`.
 * An error of `onSubmit(values)` appears beside the field that it names, or as `errorMessage`.
 */
export function useAccountForm({ schema, onSubmit, ...formOptions }) {
  const form = useForm({ resolver: yupResolver(schema), ...formOptions });
  const showError = useFormErrorHandler(form);
  const { isSubmitting, errors } = form.formState;
  const submitValues = form.handleSubmit((values) => onSubmit(values).catch(showError));

  function submit() {
    // The keyboard's return key stays active while the button shows its spinner.
    if (!isSubmitting) {
      submitValues();
    }
  }

  return { ...form, submit, isSubmitting, errorMessage: errors.root?.message };
}
