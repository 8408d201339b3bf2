import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showErrorToast, showToast } from '../../components/toasts';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useUnblockUser } from '../../services/queries/moderation';
import { formatHandle } from './formatHandle';

export function UnblockButton({ username, ...props }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const unblockMutation = useUnblockUser();
  const handle = formatHandle(username);

  // The callbacks of `mutate` would not run, because a success unmounts this button.
  async function unblockUser() {
    try {
      await unblockMutation.mutateAsync(username);
      showToast(t('posts.unblock.success', { handle }));
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <Button
      variant="muted"
      isCompact
      label={t('posts.unblock.action')}
      aria-label={t('posts.unblock.label', { handle })}
      isLoading={unblockMutation.isPending}
      onPress={unblockUser}
      {...props}
    />
  );
}
