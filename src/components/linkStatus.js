import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

const STATUSES = {
  paused: { labelKey: 'common.status.paused', icon: Pause, tone: 'warning' },
  expired: { labelKey: 'common.status.expired', icon: Clock, tone: 'warning' },
  disabled: { labelKey: 'common.status.disabled', icon: Ban, tone: 'danger' },
  broken: { labelKey: 'common.status.broken', icon: TriangleAlert, tone: 'danger' },
};

/** Returns `{labelKey, icon, tone}` for a link that needs attention, or null for one that works. */
export function getLinkStatus({ unavailableReason, isBroken }) {
  if (unavailableReason) {
    return STATUSES[unavailableReason] ?? STATUSES.disabled;
  }
  return isBroken ? STATUSES.broken : null;
}
