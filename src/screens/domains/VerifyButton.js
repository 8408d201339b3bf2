import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useServices } from '../../services/providers/ServicesProvider';
import { useVerifyDomain } from '../../services/queries/domains';
import { isSetupIncomplete } from './isSetupIncomplete';
import { useCheckFeedback } from './useCheckFeedback';

function getLabelKey({ status, checkFailure }) {
  if (status === 'verified') {
    return 'domains.checkAgain';
  }
  return status === 'failed' || checkFailure ? 'common.retry' : 'domains.verify';
}

/** Checks the DNS records of `domain`, and shows the cause of the last failed check. */
export function VerifyButton({ domain }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const verifyMutation = useVerifyDomain();
  const reportResult = useCheckFeedback(domain);
  const isMainAction = isSetupIncomplete(domain) && !domain.suggestedHostname;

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
