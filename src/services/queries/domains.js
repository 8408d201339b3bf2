import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { addDomain, listDomains, removeDomain, verifyDomain } from '../api/domains';
import { SAVED_QUERY } from '../persistence/savedQueries';
import { useApiClient } from '../providers/ApiProvider';

const DOMAINS_KEY = ['domains'];

/** `data` is all of the member's domains, oldest first. */
export function useDomains(options) {
  const apiClient = useApiClient();
  return useQuery({
    ...SAVED_QUERY,
    queryKey: DOMAINS_KEY,
    queryFn: ({ signal }) => listDomains(apiClient, signal),
    ...options,
  });
}

function selectVerifiedDomains(domains) {
  return domains.filter((domain) => domain.status === 'verified');
}

/** `data` is the domains on which the member can create links. */
export function useVerifiedDomains() {
  return useDomains({ select: selectVerifiedDomains });
}

/** Applies `updateDomains(domains, reply, variables)` to the list at once, then reloads it. */
function useDomainMutation(callApi, updateDomains) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => callApi(apiClient, variables),
    onSuccess: (reply, variables) =>
      queryClient.setQueryData(
        DOMAINS_KEY,
        (domains) => domains && updateDomains(domains, reply, variables),
      ),
    // Also after a failure, since a call that timed out may have succeeded.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: DOMAINS_KEY });
    },
  });
}

function omitDomain(domains, domainId) {
  return domains.filter((domain) => domain.id !== domainId);
}

/** `mutate` takes a hostname. */
export function useAddDomain() {
  return useDomainMutation(addDomain, (domains, added) => [
    ...omitDomain(domains, added.id),
    added,
  ]);
}

/** `mutate` takes the domain's ID. */
export function useVerifyDomain() {
  return useDomainMutation(verifyDomain, (domains, checked) =>
    domains.map((domain) => (domain.id === checked.id ? checked : domain)),
  );
}

/** `mutate` takes the domain's ID. */
export function useRemoveDomain() {
  return useDomainMutation(removeDomain, (domains, _, domainId) => omitDomain(domains, domainId));
}
