import {
  changeEmail,
  changePassword,
  confirmEmail,
  createSupportTicket,
  requestDeletion,
  requestEmailChange,
  requestEmailConfirmation,
  setUsername,
} from '../api/account';
import { useSession } from '../providers/SessionProvider';
import { useSetUser } from './me';
import { useApiMutation } from './useApiMutation';

export function useSetUsername() {
  return useApiMutation(setUsername, useSetUser());
}

export function useChangePassword() {
  return useApiMutation(changePassword, useSetUser());
}

export function useRequestEmailConfirmation() {
  return useApiMutation(requestEmailConfirmation);
}

export function useConfirmEmail() {
  return useApiMutation(confirmEmail, useSetUser());
}

export function useRequestEmailChange() {
  return useApiMutation(requestEmailChange);
}

export function useChangeEmail() {
  return useApiMutation(changeEmail, useSetUser());
}

export function useCreateSupportTicket() {
  return useApiMutation(createSupportTicket);
}

/** Signs out on success. That unmounts the caller, so `onDeleted` cannot be an option of `mutate`. */
export function useRequestDeletion(onDeleted) {
  const { clearSession } = useSession();
  return useApiMutation(requestDeletion, () => {
    clearSession();
    onDeleted();
  });
}
