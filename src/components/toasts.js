import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { Toast } from './Toast';

const DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

function presentToast({ action, ...props }, duration) {
  function pressAction() {
    toast.dismiss(toastId);
    action.onPress();
  }
  const content = <Toast {...props} action={action && { ...action, onPress: pressAction }} />;
  const toastId = toast.custom(content, { duration });
  AccessibilityInfo.announceForAccessibility(props.message);
}

/** `action` is `{label, onPress}`; pressing it also dismisses the toast. */
export function showToast(message, { icon = CircleCheck, action } = {}) {
  presentToast({ message, icon, action }, action ? LONG_DURATION_MS : DURATION_MS);
}

export function showErrorToast(message) {
  presentToast({ message, icon: CircleAlert, iconColor: 'danger' }, LONG_DURATION_MS);
}

export function dismissToasts() {
  toast.dismiss();
}
