import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLinkForm } from '../../components/linkForm/useLinkForm';
import { EMPTY_LINK_VALUES, getChangedFields, toLinkFields } from '../../utils/linkForm';
import { useDomainSelection } from './useDomainSelection';
import { useLinkCreation } from './useLinkCreation';

/** The state of the Shorten screen, and the actions of its form, clipboard, scan and share inputs. */
export function useShortener() {
  const { form, showError } = useLinkForm(EMPTY_LINK_VALUES);
  const { createLink, isCreating, result, clearResult } = useLinkCreation();
  const domainSelection = useDomainSelection();
  const [notice, setNotice] = useState(null);
  const [resetCount, setResetCount] = useState(0);

  // `notice` and `result` describe the previous URL. The reset after a submission keeps `result`.
  const handleUrlChange = useEffectEvent((longUrl) => {
    setNotice(null);
    if (longUrl !== '') {
      clearResult();
    }
  });

  useEffect(
    () =>
      form.subscribe({
        name: 'longUrl',
        formState: { values: true },
        callback: ({ values }) => handleUrlChange(values.longUrl),
      }),
    [form],
  );

  function createFromValues(values) {
    return createLink({
      ...toLinkFields(values),
      domain: domainSelection.domain?.hostname ?? null,
    });
  }

  async function submitValues(values) {
    Keyboard.dismiss();
    try {
      await createFromValues(values);
      form.reset();
      setResetCount((count) => count + 1);
    } catch (error) {
      showError(error);
    }
  }

  /** Creates a private link with a generated slug, whatever the form holds. */
  function shortenUrl(longUrl) {
    setNotice(null);
    return createFromValues({ ...EMPTY_LINK_VALUES, longUrl });
  }

  function fillUrl(url) {
    clearResult();
    form.clearErrors();
    form.setValue('longUrl', url, { shouldDirty: true });
  }

  function hasDraft() {
    return Object.keys(getChangedFields(EMPTY_LINK_VALUES, form.getValues())).length > 0;
  }

  return {
    form,
    domainSelection,
    notice,
    result,
    resetCount,
    isCreating,
    submitForm: form.handleSubmit(submitValues),
    shortenUrl,
    fillUrl,
    hasDraft,
    showError,
    showNotice: setNotice,
    clearResult,
  };
}
