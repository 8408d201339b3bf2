import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../components/toasts';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useServices } from '../../services/providers/ServicesProvider';
import { useDeleteLink, useLookUpUrl } from '../../services/queries/links';
import { useHasShortLinkHost } from '../../services/queries/useHasShortLinkHost';
import { isLikelyPrivateUrl } from '../../utils/privateUrls';
import { useClipboardUrl } from './useClipboardUrl';

/** Shortens a copied URL, unless the form has a draft or `hasOtherSource()` is true. */
export function useClipboardShortening(shortener, hasOtherSource) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const getErrorMessage = useErrorMessage();
  const hasShortLinkHost = useHasShortLinkHost();
  const lookup = useLookUpUrl();
  const deletion = useDeleteLink();

  function isScreenIdle() {
    return !hasOtherSource() && !shortener.hasDraft();
  }

  async function undoShortening(url, { link, isCopied }) {
    try {
      await deletion.mutateAsync(link.id);
      shortener.clearResult();
      if (isCopied) {
        await clipboard.writeText(url);
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  /** `url` is not sent to the server until the member taps Shorten. */
  function fillPrivateUrl(url) {
    // A short URL such as /invite is a false positive.
    if (!hasShortLinkHost(url) && isScreenIdle()) {
      shortener.fillUrl(url);
      shortener.showNotice(t('links.clipboard.looksPrivate'));
    }
  }

  async function shortenNewUrl(url) {
    const { isShortUrl, hasBeenShortened } = await lookup.mutateAsync(url);
    // The member may have started typing, or shared a page, during the lookup.
    if (isShortUrl || hasBeenShortened || !isScreenIdle()) {
      return;
    }
    const result = await shortener.shortenUrl(url);
    showToast(t('links.clipboard.shortened'), {
      icon: ClipboardCheck,
      action: { label: t('links.clipboard.undo'), onPress: () => undoShortening(url, result) },
    });
  }

  async function handleUrl(url) {
    if (isLikelyPrivateUrl(url)) {
      fillPrivateUrl(url);
      return true;
    }
    try {
      await shortenNewUrl(url);
      return true;
    } catch (error) {
      if (error.code === 'daily_limit_reached') {
        shortener.showNotice(getErrorMessage(error));
      }
      // Only a 422 concerns `url` itself. After any other error, the next focus retries.
      return error.status === 422;
    }
  }

  useClipboardUrl({ canRead: isScreenIdle, handleUrl });
}
