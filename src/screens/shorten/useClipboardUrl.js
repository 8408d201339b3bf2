import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsOnline } from '../../services/api/connectivity';
import { useServices } from '../../services/providers/ServicesProvider';
import { useSettings } from '../../services/providers/SettingsProvider';
import { isWebAddress } from '../../utils/webAddresses';

/**
 * Reads the clipboard when the screen or the app gains focus and `canRead()` is true. A new web
 * address goes to `handleUrl(url)`, which resolves to false to receive it again next time.
 */
export function useClipboardUrl({ canRead, handleUrl }) {
  const { appState, clipboard } = useServices();
  const { settings, updateSettings } = useSettings();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const pendingUrlRef = useRef(null);

  const handleText = useEffectEvent(async (text) => {
    const url = text.trim();
    if (!isWebAddress(url) || url === settings.lastClipboardUrl || url === pendingUrlRef.current) {
      return;
    }
    pendingUrlRef.current = url;
    if (await handleUrl(url)) {
      await updateSettings({ lastClipboardUrl: url });
    }
    pendingUrlRef.current = null;
  });

  const isReadAllowed = useEffectEvent(
    () => settings.clipboardAuto && appState.isActive() && canRead(),
  );

  useEffect(() => {
    async function readClipboard() {
      if (isReadAllowed() && (await clipboard.mayContainUrl())) {
        await handleText(await clipboard.readText());
      }
    }

    if (!isFocused || !isOnline) {
      return undefined;
    }
    readClipboard();
    return appState.subscribeToFocus(readClipboard);
  }, [appState, clipboard, isFocused, isOnline]);
}
