import { useSettings } from '../../services/providers/SettingsProvider';
import { useVerifiedDomains } from '../../services/queries/domains';

/**
 * The domain of new links, which is stored on the device. `domain` is one of `domains`, or null
 * for the default domain, which also replaces a selection that is no longer verified.
 */
export function useDomainSelection() {
  const { data: domains = [] } = useVerifiedDomains();
  const { settings, updateSettings } = useSettings();
  const domain = domains.find(({ id }) => id === settings.selectedDomainId) ?? null;
  const selectDomainId = (selectedDomainId) => updateSettings({ selectedDomainId });
  return { domain, domains, selectDomainId };
}
