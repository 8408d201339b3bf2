import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  logInOrSignUp,
  requestPasswordReset,
  resetPassword,
  signInWithPlatform,
} from '../api/auth';
import { useServices } from '../providers/ServicesProvider';
import { useSession } from '../providers/SessionProvider';
import { useApiMutation } from './useApiMutation';

export function usePasswordSignIn() {
  const locale = useTranslation().i18n.language;
  return useApiMutation(
    (apiClient, credentials) => logInOrSignUp(apiClient, { ...credentials, locale }),
    useSession().startSession,
  );
}

/** `data` is the names of the sign-in providers that this device offers. */
export function useSignInProviders() {
  const { platformSignIn } = useServices();
  return useQuery({ queryKey: ['signInProviders'], queryFn: () => platformSignIn.getProviders() });
}

/** `mutate` takes a provider's name. Cancelling the provider's dialog is not an error. */
export function usePlatformSignIn() {
  const { platformSignIn, random, crashReporter } = useServices();
  const { startSession } = useSession();
  const locale = useTranslation().i18n.language;

  async function requestCredential(provider) {
    try {
      return await platformSignIn.signIn(provider, { nonce: random.createUuid() });
    } catch (error) {
      crashReporter.recordError(error);
      throw error;
    }
  }

  async function signIn(apiClient, provider) {
    const credential = await requestCredential(provider);
    return credential && signInWithPlatform(apiClient, { ...credential, locale });
  }

  return useApiMutation(signIn, (session) => session && startSession(session));
}

export function useRequestPasswordReset() {
  return useApiMutation(requestPasswordReset);
}

export function useResetPassword() {
  return useApiMutation(resetPassword, useSession().startSession);
}
