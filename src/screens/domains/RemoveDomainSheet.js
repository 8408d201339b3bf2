import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/toasts';
import { useRemoveDomain } from '../../services/queries/domains';

export function RemoveDomainSheet({ domain, isOpen, onClose }) {
  const { t } = useTranslation();
  const removeMutation = useRemoveDomain();

  function closeSheet() {
    removeMutation.reset();
    onClose();
  }

  function handleRemoved() {
    showToast(t('domains.remove.success'));
    closeSheet();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('domains.remove.title', { hostname: domain.displayHostname })}
      message={t('domains.remove.message')}
      confirmLabel={t('domains.remove.confirm')}
      isLoading={removeMutation.isPending}
      error={removeMutation.error}
      onConfirm={() => removeMutation.mutate(domain.id, { onSuccess: handleRemoved })}
      onClose={closeSheet}
    />
  );
}
