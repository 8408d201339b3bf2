import { useRef, useState } from 'react';

import { useServices } from '../../services/providers/ServicesProvider';
import { useSettings } from '../../services/providers/SettingsProvider';
import { useCreateLink } from '../../services/queries/links';

/** Creates links and copies them. `result` is the latest `{link, isCopied}`, or null. */
export function useLinkCreation() {
  const { clipboard, haptics, random } = useServices();
  const { settings } = useSettings();
  const creation = useCreateLink();
  const [result, setResult] = useState(null);
  // Equal requests share a key until one succeeds, so a double tap or a retry creates one link.
  const idempotencyKeysRef = useRef(new Map());

  async function copyUrl(url) {
    try {
      await clipboard.writeText(url);
      return true;
    } catch {
      return false;
    }
  }

  /** Resolves to the new result, or rejects with an `ApiError`. */
  async function createLink(fields) {
    const keys = idempotencyKeysRef.current;
    const request = JSON.stringify(fields, Object.keys(fields).sort());
    const idempotencyKey = keys.get(request) ?? random.createUuid();
    keys.set(request, idempotencyKey);
    const link = await creation.mutateAsync({ ...fields, idempotencyKey });
    keys.delete(request);

    const newResult = { link, isCopied: settings.autoCopy && (await copyUrl(link.shortUrl)) };
    haptics.notifySuccess();
    setResult(newResult);
    return newResult;
  }

  return { createLink, isCreating: creation.isPending, result, clearResult: () => setResult(null) };
}
