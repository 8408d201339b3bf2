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
  const addDomain = useAddDomain();
  const removeDomain = useRemoveDomain();
  const { suggestedHostname } = domain;

  function removeUnverifiedClaim() {
    if (domain.status !== 'verified') {
      removeDomain.mutate(domain.id);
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
          isLoading={addDomain.isPending}
          onPress={() => addDomain.mutate(suggestedHostname, { onSuccess: removeUnverifiedClaim })}
        />
      )}
      {addDomain.error && <FieldError message={getErrorMessage(addDomain.error)} />}
    </>
  );
}
