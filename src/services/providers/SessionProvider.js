import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { removeSavedQueries } from '../persistence/savedQueries';
import { removeSession, saveSession } from '../persistence/storedSession';
import { useServices } from './ServicesProvider';
import { useSettings } from './SettingsProvider';

const SessionContext = createContext(null);

export function SessionProvider({ initialSession, children }) {
  const services = useServices();
  const { updateSettings } = useSettings();
  const [session, setSession] = useState(initialSession);
  const token = session?.token ?? null;

  // Only changes are stored: a keychain that was unreadable at launch must keep its token.
  const storedSessionRef = useRef(initialSession);
  useEffect(() => {
    if (session === storedSessionRef.current) {
      return;
    }
    storedSessionRef.current = session;
    const storageUpdate = session
      ? saveSession(services, session)
      : Promise.all([removeSession(services), removeSavedQueries(services.storage)]);
    storageUpdate.catch(services.crashReporter.recordError);
  }, [services, session]);

  // Both are bound to `token`, so a late reply to an earlier session changes nothing.
  const setUser = useCallback(
    (update) =>
      setSession((current) => {
        if (current?.token !== token) {
          return current;
        }
        return { token, user: typeof update === 'function' ? update(current.user) : update };
      }),
    [token],
  );
  const clearSession = useCallback(() => {
    setSession((current) => (current?.token === token ? null : current));
    updateSettings({ lastClipboardUrl: null });
  }, [token, updateSettings]);

  const value = useMemo(
    () => ({ token, user: session?.user ?? null, startSession: setSession, setUser, clearSession }),
    [token, session, setUser, clearSession],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}

/**
 * Returns the `user` (null for a guest), `startSession({token, user})` and `clearSession()`.
 * To change the user or to sign out, use `useSetUser` and `useSignOut` in queries/me.js.
 */
export function useSession() {
  return useContext(SessionContext);
}
