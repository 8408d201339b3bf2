import { splitUrl } from '../../utils/webAddresses';
import { useSession } from '../providers/SessionProvider';
import { useVerifiedDomains } from './domains';

/** Returns a function that tells, without a request, whether a URL is on a short link domain. */
export function useHasShortLinkHost() {
  const { user } = useSession();
  const { data: domains = [] } = useVerifiedDomains();
  const hosts = [splitUrl(user.defaultDomain).host, ...domains.map(({ hostname }) => hostname)];
  return (url) => hosts.includes(splitUrl(url).host);
}
