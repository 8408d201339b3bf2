import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/toasts';
import { useBlockUser } from '../../services/queries/moderation';
import { formatHandle } from './formatHandle';

export function BlockSheet({ username, isOpen, onClose, onBlocked }) {
  const { t } = useTranslation();
  const blockMutation = useBlockUser();
  const handle = formatHandle(username);

  function closeSheet() {
    blockMutation.reset();
    onClose();
  }

  function handleBlocked() {
    showToast(t('posts.block.success', { handle }));
    closeSheet();
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('posts.block.title', { handle })}
      message={t('posts.block.message')}
      confirmLabel={t('posts.block.confirm')}
      isLoading={blockMutation.isPending}
      error={blockMutation.error}
      onConfirm={() => blockMutation.mutate(username, { onSuccess: handleBlocked })}
      onClose={closeSheet}
    />
  );
}
