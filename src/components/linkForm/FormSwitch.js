import { useController } from 'react-hook-form';

import { FieldError } from '../FieldError';
import { SwitchRow } from '../SwitchRow';

/** A `SwitchRow` bound to the field `name` of a react-hook-form `control`. */
export function FormSwitch({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <SwitchRow value={field.value} onValueChange={field.onChange} {...props} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
