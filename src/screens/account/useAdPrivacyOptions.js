import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/toasts';
import { useServices } from '../../services/providers/ServicesProvider';
import { useSession } from '../../services/providers/SessionProvider';

/** Returns whether the member's region requires the ad consent form, and a function to show it. */
export function useAdPrivacyOptions() {
  const { t } = useTranslation();
  const { ads } = useServices();
  const { adFree } = useSession().user;
  const { data: isRequiredInRegion } = useQuery({
    queryKey: ['adPrivacyOptions'],
    queryFn: () => ads.isPrivacyOptionsRequired(),
    enabled: !adFree,
  });
  const { mutate: showOptions } = useMutation({
    mutationFn: () => ads.showPrivacyOptions(),
    onError: () => showErrorToast(t('errors.unexpected')),
  });
  return { isRequired: !adFree && Boolean(isRequiredInRegion), showOptions };
}
