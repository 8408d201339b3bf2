import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../services/providers/ServicesProvider';
import { isWebAddress } from '../../utils/webAddresses';

export const WARNING_DURATION_MS = 2500;

/** Turns the camera's stream of decoded frames into one `onUrl` call, or into a warning. */
export function useScanHandler(onUrl) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  // Refs, because several frames can arrive before the next render.
  const hasUrlRef = useRef(false);
  const warningTimerRef = useRef(null);

  useEffect(() => () => clearTimeout(warningTimerRef.current), []);

  /** The warning lasts while the code stays in view, and vibrates only when it appears. */
  function showWarning() {
    if (warningTimerRef.current === null) {
      haptics.notifyWarning();
      AccessibilityInfo.announceForAccessibility(t('scan.notWebAddress'));
      setIsWarningVisible(true);
    }
    clearTimeout(warningTimerRef.current);
    warningTimerRef.current = setTimeout(() => {
      warningTimerRef.current = null;
      setIsWarningVisible(false);
    }, WARNING_DURATION_MS);
  }

  function handleScan(text) {
    if (hasUrlRef.current) {
      return;
    }
    if (!isWebAddress(text)) {
      showWarning();
      return;
    }
    hasUrlRef.current = true;
    haptics.notifySuccess();
    onUrl(text.trim());
  }

  return { handleScan, isWarningVisible };
}
