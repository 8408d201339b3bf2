import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '../../components/toasts';
import { useServices } from '../../services/providers/ServicesProvider';
import { useSettings } from '../../services/providers/SettingsProvider';

/** Returns a function that reports the result of a DNS check of `domain` with a toast and a haptic. */
export function useCheckFeedback(domain) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { updateSettings } = useSettings();

  function shortenOnDomain() {
    updateSettings({ selectedDomainId: domain.id });
    navigation.popTo('Tabs', { screen: 'Shorten' });
  }

  function reportSuccess(message, isRouted) {
    const shortenAction = { label: t('domains.useDomain'), onPress: shortenOnDomain };
    haptics.notifySuccess();
    showToast(message, { action: isRouted ? shortenAction : undefined });
  }

  // A repeated failure changes nothing in the card, so the toast is the only visible response.
  function reportFailure(message) {
    haptics.notifyWarning();
    showToast(message, { icon: CircleDashed });
  }

  return function reportResult({ checkFailure, isRouted }) {
    if (checkFailure) {
      reportFailure(t('domains.unverifiedToast'));
      AccessibilityInfo.announceForAccessibility(t(`domains.failure.${checkFailure}`));
    } else if (domain.status !== 'verified') {
      reportSuccess(t('domains.verifiedToast'), isRouted);
    } else if (isRouted) {
      reportSuccess(t('domains.routing.connected'), isRouted);
    } else {
      reportFailure(t('domains.routing.missing'));
    }
  };
}
