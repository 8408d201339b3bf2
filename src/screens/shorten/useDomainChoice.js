import { useState } from 'react';

import { useVerifiedDomains } from '../../services/queries/domains';

/** `domain` is one of `domains`, or null for the default one, as after the choice is removed. */
export function useDomainChoice() {
  const { data: domains = [] } = useVerifiedDomains();
  const [domainId, selectDomainId] = useState(null);
  const domain = domains.find(({ id }) => id === domainId) ?? null;
  return { domain, domains, selectDomainId };
}
