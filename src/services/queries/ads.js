import { useIsFetching, useQuery } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider';
import { ME_KEY } from './me';

/** Gathers consent and starts the ads library if `isEnabled`. Returns whether ads may be shown. */
export function useAdsInitialization(isEnabled) {
  const { ads } = useServices();
  // The refresh may report a purchase that the member made on another device.
  const isRefreshingUser = useIsFetching({ queryKey: ME_KEY }) > 0;
  const { data: canRequestAds = false } = useQuery({
    queryKey: ['adsInitialization'],
    queryFn: () => ads.initialize(),
    enabled: isEnabled && !isRefreshingUser,
    staleTime: Infinity,
  });
  return isEnabled && canRequestAds;
}
