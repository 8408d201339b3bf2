import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

const NOTICES_BY_STATUS = {
  verifying: { key: 'business.purchase.verifying', tone: 'neutral', icon: Clock },
  pending: { key: 'business.purchase.pending', tone: 'neutral', icon: Clock },
  cancelled: { key: 'business.purchase.cancelled', tone: 'neutral', icon: Info },
  nothingToRestore: { key: 'business.purchase.nothingToRestore', tone: 'neutral', icon: Info },
  refunded: { key: 'business.purchase.refunded', tone: 'neutral', icon: Info },
  unverified: { key: 'business.purchase.unverified', tone: 'warning' },
  purchaseFailed: { key: 'business.purchase.failed', tone: 'danger' },
  restoreFailed: { key: 'business.purchase.restoreFailed', tone: 'danger' },
  invalid: { key: 'business.purchase.invalid', tone: 'danger' },
};
const OFFLINE_NOTICE = { key: 'errors.offline', tone: 'neutral', icon: WifiOff };
const NO_PRICE_NOTICE = { key: 'business.purchase.noPrice', tone: 'neutral', icon: Info };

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
