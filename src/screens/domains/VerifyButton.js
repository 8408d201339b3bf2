import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toasts';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useServices } from '../../services/providers/ServicesProvider';
import { useVerifyDomain } from '../../services/queries/domains';

function getLabelKey({ status, checkFailure }) {
  if (status === 'verified') {
    return 'domains.checkAgain';
  }
  return status === 'failed' || checkFailure ? 'common.retry' : 'domains.verify';
}

/** Checks the DNS records of `domain`, under the cause of the last failed check. */
export function VerifyButton({ domain }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const verifyDomain = useVerifyDomain();
  const isVerified = domain.status === 'verified';
  const isMainAction = !(isVerified && domain.isRouted) && !domain.suggestedHostname;

  function announceResult({ checkFailure, isRouted, displayHostname }) {
    if (checkFailure || (isVerified && !isRouted)) {
      haptics.notifyWarning();
      AccessibilityInfo.announceForAccessibility(
        checkFailure ? t(`domains.failure.${checkFailure}`) : t('domains.routing.missing'),
      );
    } else {
      haptics.notifySuccess();
      showToast(
        isVerified
          ? t('domains.routing.connected')
          : t('domains.verifiedToast', { hostname: displayHostname }),
      );
    }
  }

  // The callbacks of `mutate` would not run, because a success collapses the card.
  function checkRecords() {
    verifyDomain.mutateAsync(domain.id).then(announceResult, haptics.notifyWarning);
  }

  return (
    <>
      {domain.checkFailure && !verifyDomain.error && (
        <Text variant="caption" color="warning">
          {t(`domains.failure.${domain.checkFailure}`)}
        </Text>
      )}
      {verifyDomain.error && <FieldError message={getErrorMessage(verifyDomain.error)} />}
      <Button
        variant={isMainAction ? 'primary' : 'muted'}
        label={t(getLabelKey(domain))}
        isLoading={verifyDomain.isPending}
        onPress={checkRecords}
      />
    </>
  );
}
