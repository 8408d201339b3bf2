import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/toasts';
import { useDeleteLink } from '../../services/queries/links';
import { removeScheme } from '../../utils/displayUrl';

export function DeleteLinkSheet({ link, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteLink();

  function leaveDeletedLink() {
    onClose();
    showToast(t('statistics.toast.deleted'));
    navigation.goBack();
  }

  function cancelDeletion() {
    if (deletion.isError) {
      deletion.reset();
    }
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={cancelDeletion}
      title={t('statistics.delete.title')}
      message={t('statistics.delete.message', { shortUrl: removeScheme(link.shortUrl) })}
      confirmLabel={t('statistics.delete.confirm')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(link.id, { onSuccess: leaveDeletedLink })}
    />
  );
}
