import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
export function FormField({ control, name, onChangeText, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  function handleChangeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
