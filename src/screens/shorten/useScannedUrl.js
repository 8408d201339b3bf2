import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useLookUpUrl } from '../../services/queries/links';

/** Shortens the URL that Scan passes in the route, or opens it if it is the member's own link. */
export function useScannedUrl({ shortenUrl, fillUrl, showError }, scannedUrl) {
  const navigation = useNavigation();
  const lookup = useLookUpUrl();

  const handleScannedUrl = useEffectEvent(async (url) => {
    try {
      const { isShortUrl, link } = await lookup.mutateAsync(url);
      if (isShortUrl && link) {
        navigation.navigate('LinkDetail', { linkId: link.id });
      } else {
        await shortenUrl(url);
      }
    } catch (error) {
      fillUrl(url);
      showError(error);
    } finally {
      navigation.setParams({ scannedUrl: undefined });
    }
  });

  useEffect(() => {
    if (scannedUrl) {
      handleScannedUrl(scannedUrl);
    }
  }, [scannedUrl]);

  return { isShorteningScan: Boolean(scannedUrl) };
}
