import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toasts';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useServices } from '../../services/providers/ServicesProvider';
import { useVerifyDomain } from '../../services/queries/domains';
import { isSetupIncomplete } from './isSetupIncomplete';

function getLabelKey({ status, checkFailure }) {
  if (status === 'verified') {
    return 'domains.checkAgain';
  }
  return status === 'failed' || checkFailure ? 'common.retry' : 'domains.verify';
}

/** Checks the DNS records of `domain`, and shows the cause of the last failed check. */
export function VerifyButton({ domain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const verifyMutation = useVerifyDomain();
  const isVerified = domain.status === 'verified';
  const isMainAction = isSetupIncomplete(domain) && !domain.suggestedHostname;
  const shortenAction = {
    label: t('domains.useDomain'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Shorten', params: { domainId: domain.id } }),
  };

  function reportSuccess(message, isRouted) {
    haptics.notifySuccess();
    showToast(message, { action: isRouted ? shortenAction : undefined });
  }

  // A repeated failure changes nothing in the card, so the toast is the only visible response.
  function reportFailure(message) {
    haptics.notifyWarning();
    showToast(message, { icon: CircleDashed });
  }

  function reportResult({ checkFailure, isRouted, displayHostname }) {
    if (checkFailure) {
      reportFailure(t('domains.unverifiedToast'));
      AccessibilityInfo.announceForAccessibility(t(`domains.failure.${checkFailure}`));
    } else if (!isVerified) {
      reportSuccess(t('domains.verifiedToast', { hostname: displayHostname }), isRouted);
    } else if (isRouted) {
      reportSuccess(t('domains.routing.connected'), isRouted);
    } else {
      reportFailure(t('domains.routing.missing'));
    }
  }

  // The callbacks of `mutate` would not run, because a success collapses the card.
  function checkRecords() {
    verifyMutation.mutateAsync(domain.id).then(reportResult, haptics.notifyWarning);
  }

  return (
    <>
      {domain.checkFailure && !verifyMutation.error && (
        <Text variant="caption" color="warning">
          {t(`domains.failure.${domain.checkFailure}`)}
        </Text>
      )}
      {verifyMutation.error && <FieldError message={getErrorMessage(verifyMutation.error)} />}
      <Button
        variant={isMainAction ? 'primary' : 'muted'}
        label={t(getLabelKey(domain))}
        isLoading={verifyMutation.isPending}
        onPress={checkRecords}
      />
    </>
  );
}
