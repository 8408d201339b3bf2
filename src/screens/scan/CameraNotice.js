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
      title: t('phone.scan.requestTitle'),
      message: t('phone.scan.requestMessage'),
    },
    denied: {
      icon: CameraOff,
      title: t('phone.scan.deniedTitle'),
      message: t('phone.scan.deniedMessage'),
      action: { label: t('phone.openSettings'), onPress: () => browser.openAppSettings() },
    },
    unavailable: {
      icon: CameraOff,
      title: t('phone.scan.unavailableTitle'),
      message: t('phone.scan.unavailableMessage'),
      action: {
        label: t('phone.scan.typeLink'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Shorten' }),
      },
    },
  };

  return (
    <Screen variant="modal" title={t('phone.scan.title')}>
      {status in notices && <EmptyState {...notices[status]} />}
    </Screen>
  );
}
