import { useTranslation } from 'react-i18next';

import { getLinkTitle } from '../utils/displayUrl';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';
import { useUrlActions } from './useUrlActions';

/** The thumbnail of the member's `link`. It opens `longUrl` directly, which counts no click. */
export function DestinationThumbnail({ link }) {
  const { t } = useTranslation();
  const { openUrl } = useUrlActions();
  return (
    <Touchable
      role="link"
      aria-label={t('common.openDestination', { title: getLinkTitle(link) })}
      onPress={() => openUrl(link.longUrl)}
    >
      <Thumbnail link={link} />
    </Touchable>
  );
}
