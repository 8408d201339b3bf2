import { useTranslation } from 'react-i18next';

import { useServices } from '../services/providers/ServicesProvider';
import { showErrorToast, showToast } from './toasts';

/** Returns `copyText`, `shareUrl` and `openUrl`. Each reports its own failure and never rejects. */
export function useUrlActions() {
  const { t } = useTranslation();
  const { clipboard, haptics, sharing, browser } = useServices();

  async function copyText(text) {
    try {
      await clipboard.writeText(text);
      haptics.notifySuccess();
      showToast(t('common.copied'));
    } catch {
      showErrorToast(t('common.copyFailed'));
    }
  }

  async function shareUrl(url) {
    try {
      await sharing.shareUrl(url);
    } catch {
      showErrorToast(t('common.shareFailed'));
    }
  }

  async function openUrl(url) {
    try {
      await browser.openUrl(url);
    } catch {
      showErrorToast(t('common.openFailed'));
    }
  }

  return { copyText, shareUrl, openUrl };
}
