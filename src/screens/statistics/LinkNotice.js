import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { getLinkStatus } from '../../components/linkStatus';
import { useFormatters } from '../../services/i18n/useFormatters';
import { getDisplayHost } from '../../utils/displayUrl';
import { useLinkToggles } from './useLinkToggles';

/** Shows why `link` is unavailable or broken, with the action that resolves it. */
export function LinkNotice({ link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { setPaused } = useLinkToggles(link);

  const status = getLinkStatus(link);
  if (!status) {
    return null;
  }

  const resumeAction = { label: t('statistics.notice.resume'), onPress: () => setPaused(false) };
  const editAction = {
    label: t('statistics.notice.edit'),
    onPress: () => navigation.navigate('EditLink', { linkId: link.id }),
  };
  const supportAction = {
    label: t('statistics.notice.contactSupport'),
    onPress: () => navigation.navigate('Support'),
  };
  const visitorOutcome = link.fallbackUrl
    ? t('statistics.notice.fallback', { host: getDisplayHost(link.fallbackUrl) })
    : t('statistics.notice.noFallback');

  function getContent() {
    switch (link.unavailableReason) {
      case null:
        return { message: t('statistics.notice.broken'), action: editAction };
      case 'paused':
        return { message: t('statistics.notice.paused', { visitorOutcome }), action: resumeAction };
      case 'expired': {
        const date = formatDateTime(link.expiresAt);
        return {
          message: t('statistics.notice.expired', { date, visitorOutcome }),
          action: editAction,
        };
      }
      case 'host_blocked':
        return { message: t('statistics.notice.hostBlocked'), action: supportAction };
      case 'domain_suspended':
        return { message: t('statistics.notice.domainSuspended'), action: supportAction };
      default:
        return { message: t('statistics.notice.moderated'), action: supportAction };
    }
  }

  return <Banner icon={status.icon} tone={status.tone} {...getContent()} />;
}
