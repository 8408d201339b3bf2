import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getMe, updateLocale } from '../api/me';
import { scheduleTokenRevocation } from '../persistence/tokenRevocation';
import { useApiClient } from '../providers/ApiProvider';
import { useServices } from '../providers/ServicesProvider';
import { useSession } from '../providers/SessionProvider';

export const ME_KEY = ['me'];

/** Returns a function that stores the user from a reply, such as that of `PUT /me/username`. */
export function useSetUser() {
  const queryClient = useQueryClient();
  const { setUser } = useSession();
  return useCallback(
    (user) => {
      // A refresh that started before the change would restore the old values.
      queryClient.cancelQueries({ queryKey: ME_KEY });
      setUser(user);
    },
    [queryClient, setUser],
  );
}

/** Refreshes the session's user, and tells the server which language to write mail in. */
export function useUserSync() {
  const apiClient = useApiClient();
  const { user, setUser } = useSession();
  const { language } = useTranslation().i18n;

  const { dataUpdatedAt } = useQuery({
    queryKey: ME_KEY,
    queryFn: async ({ signal }) => {
      const refreshedUser = await getMe(apiClient, signal);
      setUser(refreshedUser);
      return refreshedUser;
    },
    enabled: user !== null,
  });

  const { mutate: saveLocale } = useMutation({
    mutationFn: (locale) => updateLocale(apiClient, locale),
    onSuccess: ({ locale }) => setUser((currentUser) => ({ ...currentUser, locale })),
  });
  const isLocaleStale = user !== null && user.locale !== language;
  // `dataUpdatedAt` repeats a failed save after the next successful refresh.
  useEffect(() => {
    if (isLocaleStale && dataUpdatedAt > 0) {
      saveLocale(language);
    }
  }, [isLocaleStale, language, saveLocale, dataUpdatedAt]);
}

/** Returns a function that signs out, also offline. `ApiProvider` then revokes the token. */
export function useSignOut() {
  const { secureStorage, crashReporter } = useServices();
  const { token, clearSession } = useSession();
  return async function signOut() {
    await scheduleTokenRevocation(secureStorage, token).catch(crashReporter.recordError);
    clearSession();
  };
}
