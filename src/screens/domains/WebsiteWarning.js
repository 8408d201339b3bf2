import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useAddDomain, useRemoveDomain } from '../../services/queries/domains';

/** Warns that repointing `domain` takes its website offline, and offers a subdomain instead. */
export function WebsiteWarning({ domain }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const addMutation = useAddDomain();
  const removeMutation = useRemoveDomain();
  const { suggestedHostname } = domain;

  function removeUnverifiedDomain() {
    if (domain.status !== 'verified') {
      removeMutation.mutate(domain.id);
    }
  }

  return (
    <>
      <Banner
        icon={TriangleAlert}
        message={t('domains.website.warning', { hostname: domain.displayHostname })}
      />
      {suggestedHostname && (
        <Button
          label={t('domains.website.useSuggestion', { hostname: suggestedHostname })}
          isLoading={addMutation.isPending}
          onPress={() =>
            addMutation.mutate(suggestedHostname, { onSuccess: removeUnverifiedDomain })
          }
        />
      )}
      {addMutation.error && <FieldError message={getErrorMessage(addMutation.error)} />}
    </>
  );
}
