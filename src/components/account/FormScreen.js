import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../Screen';

/** A screen whose submit button stays above the keyboard. `form` is from `useAccountForm`. */
export function FormScreen({ form, submitLabel, ...screenProps }) {
  const footer = (
    <>
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return <Screen footer={footer} {...screenProps} />;
}
