import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../components/toasts';
import { useServices } from '../../services/providers/ServicesProvider';
import { createQrFileName, createQrSvg } from './qrCode';

/**
 * The export actions of `qrCode`. The PNG is a capture of the view in `exportViewRef`.
 * `pendingAction` is the name of the action in progress, or null.
 */
export function useQrExport({ shortUrl, qrCode, exportViewRef }) {
  const { t } = useTranslation();
  const { browser, crashReporter, haptics, imageCapture, photos, sharing } = useServices();
  const [pendingAction, setPendingAction] = useState(null);

  /** Ignores a call while another is running, so a double tap saves one photo. */
  async function runExport(actionName, exportFile) {
    if (pendingAction) {
      return;
    }
    setPendingAction(actionName);
    try {
      await exportFile();
    } catch (error) {
      crashReporter.recordError(error);
      showErrorToast(t('qr.exportFailed'));
    } finally {
      setPendingAction(null);
    }
  }

  async function createPngFile() {
    const base64 = await imageCapture.capturePng(exportViewRef);
    return { name: createQrFileName(shortUrl, 'png'), mimeType: 'image/png', base64 };
  }

  async function savePng() {
    if ((await photos.savePng(await createPngFile())) === 'saved') {
      haptics.notifySuccess();
      showToast(t('qr.saved'));
    } else {
      showToast(t('qr.photosDenied'), {
        icon: CircleAlert,
        action: { label: t('qr.openSettings'), onPress: browser.openAppSettings },
      });
    }
  }

  async function sharePng() {
    await sharing.shareFile(await createPngFile());
  }

  async function shareSvg() {
    const name = createQrFileName(shortUrl, 'svg');
    await sharing.shareFile({ name, mimeType: 'image/svg+xml', text: await createQrSvg(qrCode) });
  }

  return {
    pendingAction,
    savePng: () => runExport('savePng', savePng),
    sharePng: () => runExport('sharePng', sharePng),
    shareSvg: () => runExport('shareSvg', shareSvg),
  };
}
