import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../components/toasts';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useUpdateLink } from '../../services/queries/links';

/** Returns `setPublic` and `setPaused`, and the optimistic value of `isPublic`. */
export function useLinkToggles(link) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync, isPending, variables } = useUpdateLink(link.id);

  async function saveChanges(changes, successMessage) {
    try {
      await mutateAsync(changes);
      showToast(successMessage);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  function setPublic(isPublic) {
    const message = isPublic ? t('statistics.toast.public') : t('statistics.toast.private');
    return saveChanges({ isPublic }, message);
  }

  function setPaused(isPaused) {
    const message = isPaused ? t('statistics.toast.paused') : t('statistics.toast.resumed');
    return saveChanges({ isPaused }, message);
  }

  const pendingChanges = isPending ? variables : {};
  const isPublic = pendingChanges.isPublic ?? link.isPublic;
  return { isPublic, setPublic, setPaused };
}
