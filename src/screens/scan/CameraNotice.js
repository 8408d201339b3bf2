import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/providers/ServicesProvider';

/** Replaces the camera preview with the reason for its absence. `status` is `checking`, or a key of `notices`. */
export function CameraNotice({ status }) {
  const { t } = useTranslation();
  const { browser } = useServices();
  const navigation = useNavigation();

  const notices = {
    requesting: {
      icon: Camera,
      title: t('scan.requestTitle'),
      message: t('scan.requestMessage'),
    },
    denied: {
      icon: CameraOff,
      title: t('scan.deniedTitle'),
      message: t('scan.deniedMessage'),
      action: { label: t('scan.openSettings'), onPress: () => browser.openAppSettings() },
    },
    unavailable: {
      icon: CameraOff,
      title: t('scan.unavailableTitle'),
      message: t('scan.unavailableMessage'),
      action: {
        label: t('scan.typeLink'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Shorten' }),
      },
    },
  };

  return (
    <Screen variant="modal" title={t('scan.title')}>
      {status in notices && <EmptyState {...notices[status]} />}
    </Screen>
  );
}
