import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../services/i18n/useErrorMessage';
import { EmptyState } from './EmptyState';

/** Takes the place of content that failed to load with `error`. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const content = error.isOffline
    ? { icon: WifiOff, title: t('common.offlineTitle'), message: t('common.offlineMessage') }
    : { icon: CircleAlert, title: t('common.errorTitle'), message: getErrorMessage(error) };
  return (
    <EmptyState
      {...content}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: () => onRetry() }}
    />
  );
}
