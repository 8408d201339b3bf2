import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../services/api/connectivity';
import { Banner } from './Banner';

/** Renders nothing while the API is reachable. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner icon={WifiOff} message={message ?? t('common.offlineBanner')} />;
}
