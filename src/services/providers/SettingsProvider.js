import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react';

import { saveSettings } from '../persistence/storedSettings';
import { useServices } from './ServicesProvider';

const SettingsContext = createContext(null);

export function SettingsProvider({ initialSettings, children }) {
  const { storage, crashReporter } = useServices();
  const [settings, setSettings] = useState(initialSettings);
  // Lets two updates in one event build on each other.
  const latestSettingsRef = useRef(initialSettings);

  const updateSettings = useCallback(
    async (changes) => {
      latestSettingsRef.current = { ...latestSettingsRef.current, ...changes };
      setSettings(latestSettingsRef.current);
      await saveSettings(storage, latestSettingsRef.current).catch(crashReporter.recordError);
    },
    [storage, crashReporter],
  );

  const value = useMemo(() => ({ settings, updateSettings }), [settings, updateSettings]);
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

/** Returns the device's `settings` and `updateSettings(changes)`. */
export function useSettings() {
  return useContext(SettingsContext);
}
