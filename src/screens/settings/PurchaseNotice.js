import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

const NOTICES_BY_STATUS = {
  verifying: { key: 'settings.purchase.verifying', tone: 'neutral', icon: Clock },
  pending: { key: 'settings.purchase.pending', tone: 'neutral', icon: Clock },
  cancelled: { key: 'settings.purchase.cancelled', tone: 'neutral', icon: Info },
  nothingToRestore: { key: 'settings.purchase.nothingToRestore', tone: 'neutral', icon: Info },
  refunded: { key: 'settings.purchase.refunded', tone: 'neutral', icon: Info },
  unverified: { key: 'settings.purchase.unverified', tone: 'warning' },
  purchaseFailed: { key: 'settings.purchase.failed', tone: 'danger' },
  restoreFailed: { key: 'settings.purchase.restoreFailed', tone: 'danger' },
  invalid: { key: 'settings.purchase.invalid', tone: 'danger' },
};
const OFFLINE_NOTICE = { key: 'errors.offline', tone: 'neutral', icon: WifiOff };
const NO_PRICE_NOTICE = { key: 'settings.purchase.noPrice', tone: 'neutral', icon: Info };

function selectNotice({ status, isOnline, isPriceMissing }) {
  if (!isOnline && status !== 'unverified') {
    return OFFLINE_NOTICE;
  }
  return NOTICES_BY_STATUS[status] ?? (isPriceMissing ? NO_PRICE_NOTICE : null);
}

/** Explains the outcome of the last purchase or restore, or why buying is not possible. */
export function PurchaseNotice(props) {
  const { t } = useTranslation();
  const notice = selectNotice(props);
  return notice && <Banner message={t(notice.key)} tone={notice.tone} icon={notice.icon} />;
}
