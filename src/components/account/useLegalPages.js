import { useServices } from '../../services/providers/ServicesProvider';
import { useUrlActions } from '../useUrlActions';

export function useLegalPages() {
  const { apiBaseUrl } = useServices().config;
  const { openUrl } = useUrlActions();
  return {
    openTerms: () => openUrl(`${apiBaseUrl}/app/terms`),
    openPrivacyPolicy: () => openUrl(`${apiBaseUrl}/app/privacy`),
  };
}
