import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useLookUpUrl } from '../../services/queries/links';
import { useHasShortLinkHost } from '../../services/queries/useHasShortLinkHost';
import { isWebAddress } from '../../utils/webAddresses';

/**
 * Replaces one of the member's short URLs in `longUrl` with its destination. A member who copies
 * a new destination and opens the app finds it shortened, and pastes that short URL here.
 */
export function useShortUrlReplacement({ control, getValues, setValue }) {
  const hasShortLinkHost = useHasShortLinkHost();
  const { mutate: lookUpUrl, isPending } = useLookUpUrl();
  const [replacementUrl, setReplacementUrl] = useState(null);
  const url = useWatch({ control, name: 'longUrl' });
  const mayBeShortUrl = isWebAddress(url) && hasShortLinkHost(url);

  useEffect(() => {
    function replaceUrl({ isShortUrl, link }) {
      if (isShortUrl && link && getValues('longUrl') === url) {
        setValue('longUrl', link.longUrl, { shouldDirty: true, shouldValidate: true });
        setReplacementUrl(link.longUrl);
      }
    }

    if (mayBeShortUrl) {
      lookUpUrl(url, { onSuccess: replaceUrl });
    }
  }, [url, mayBeShortUrl, lookUpUrl, getValues, setValue]);

  return { isLookingUp: isPending, isReplaced: url === replacementUrl };
}
