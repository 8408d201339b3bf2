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
/** The state after a 401: no token and no user, as with null, but Sign-in explains it. */
const EXPIRED_SESSION = {};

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
    const { recordError } = services.crashReporter;
    if (session?.token) {
      saveSession(services, session).catch(recordError);
    } else {
      removeSession(services).catch(recordError);
      removeSavedQueries(services.storage).catch(recordError);
      updateSettings({ lastClipboardUrl: null });
    }
  }, [services, session, updateSettings]);

  // These two are bound to `token`, so a late reply to an earlier session changes nothing.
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
  const expireSession = useCallback(
    () => setSession((current) => (current?.token === token ? EXPIRED_SESSION : current)),
    [token],
  );

  const value = useMemo(
    () => ({
      token,
      user: session?.user ?? null,
      hasSessionExpired: session === EXPIRED_SESSION,
      startSession: setSession,
      clearSession: () => setSession(null),
      expireSession,
      setUser,
    }),
    [token, session, expireSession, setUser],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}

/**
 * Returns the `user` (null for a guest), `startSession({token, user})`, `clearSession()`, and
 * `hasSessionExpired`, which is true from a 401 until the next sign-in.
 * To change the user or to sign out, use `useSetUser` and `useSignOut` in queries/me.js.
 */
export function useSession() {
  return useContext(SessionContext);
}
