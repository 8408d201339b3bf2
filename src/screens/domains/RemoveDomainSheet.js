import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/toasts';
import { useRemoveDomain } from '../../services/queries/domains';

export function RemoveDomainSheet({ domain, isOpen, onClose }) {
  const { t } = useTranslation();
  const removeDomain = useRemoveDomain();

  function closeSheet() {
    removeDomain.reset();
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
      isLoading={removeDomain.isPending}
      error={removeDomain.error}
      onConfirm={() => removeDomain.mutate(domain.id, { onSuccess: handleRemoved })}
      onClose={closeSheet}
    />
  );
}
