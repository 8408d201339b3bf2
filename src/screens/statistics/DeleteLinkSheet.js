import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/toasts';
import { useDeleteLink } from '../../services/queries/links';
import { removeScheme } from '../../utils/displayUrl';

export function DeleteLinkSheet({ link, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useDeleteLink();

  function handleDeleted() {
    onClose();
    showToast(t('statistics.toast.deleted'));
    navigation.goBack();
  }

  function closeSheet() {
    if (deleteMutation.isError) {
      deleteMutation.reset();
    }
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('statistics.delete.title')}
      message={t('statistics.delete.message', { shortUrl: removeScheme(link.shortUrl) })}
      confirmLabel={t('statistics.delete.confirm')}
      isLoading={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate(link.id, { onSuccess: handleDeleted })}
    />
  );
}
