import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Globe from 'lucide-react-native/icons/globe';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { SwitchRow } from '../../components/SwitchRow';
import { showErrorToast } from '../../components/toasts';
import { useIsOnline } from '../../services/api/connectivity';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useExportDailyClicks } from '../../services/queries/transfer';
import { DeleteLinkSheet } from './DeleteLinkSheet';
import { useLinkToggles } from './useLinkToggles';

// For any other reason an operator has disabled the link, and resuming it would change nothing.
const OWNER_CONTROLLED_REASONS = [null, 'paused', 'expired'];

/** The header button of Link detail, and the sheets that it opens. */
export function LinkMenu({ link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { isPublic, setPublic, setPaused } = useLinkToggles(link);
  const exportMutation = useExportDailyClicks(link);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function editLink() {
    closeSheet();
    navigation.navigate('EditLink', { linkId: link.id });
  }

  function togglePause() {
    closeSheet();
    setPaused(!link.isPaused);
  }

  function exportClicks() {
    exportMutation.mutate(undefined, {
      onSuccess: closeSheet,
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  const pauseRow = link.isPaused
    ? { icon: Play, label: t('statistics.menu.resume') }
    : {
        icon: Pause,
        label: t('statistics.menu.pause'),
        description: t('statistics.menu.pauseHint'),
      };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('statistics.menu.title')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={t('statistics.menu.title')}>
        <OfflineBanner message={t('errors.offline')} />
        <ListGroup>
          <ListRow
            icon={Pencil}
            label={t('statistics.menu.edit')}
            description={t('statistics.menu.editHint')}
            disabled={!isOnline}
            onPress={editLink}
          />
          <SwitchRow
            icon={Globe}
            label={t('statistics.menu.public')}
            description={t('statistics.menu.publicHint')}
            value={isPublic}
            disabled={!isOnline}
            onValueChange={setPublic}
          />
          {OWNER_CONTROLLED_REASONS.includes(link.unavailableReason) && (
            <ListRow {...pauseRow} trailing={null} disabled={!isOnline} onPress={togglePause} />
          )}
          <ListRow
            icon={Download}
            label={t('statistics.menu.export')}
            description={t('statistics.menu.exportHint')}
            trailing={exportMutation.isPending ? <Spinner /> : null}
            disabled={!isOnline || exportMutation.isPending}
            onPress={exportClicks}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Trash}
            label={t('statistics.delete.action')}
            isDestructive
            trailing={null}
            disabled={!isOnline}
            onPress={() => setOpenSheet('delete')}
          />
        </ListGroup>
      </Sheet>
      <DeleteLinkSheet link={link} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
