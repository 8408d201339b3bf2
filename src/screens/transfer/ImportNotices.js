import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useFormatters } from '../../services/i18n/useFormatters';
import { useSession } from '../../services/providers/SessionProvider';
import { OwnDomainCard } from './OwnDomainCard';

// No member owns these, so verifying them is not offered.
const PUBLIC_SHORTENER_HOSTS = [
  'amzn.to',
  'bit.ly',
  'bitly.com',
  'buff.ly',
  'cutt.ly',
  'dub.link',
  'dub.sh',
  'goo.gl',
  'is.gd',
  'j.mp',
  'ow.ly',
  'rebrand.ly',
  't.ly',
  'tinyurl.com',
];
const MAX_NAMED_HOST_COUNT = 5;

function formatHosts(hosts) {
  const names = hosts.slice(0, MAX_NAMED_HOST_COUNT).join(', ');
  return hosts.length > MAX_NAMED_HOST_COUNT ? `${names}…` : names;
}

/** What concerns the whole file: links that change their address, and the daily limit. */
export function ImportNotices({ report: { unverifiedHosts, limitResetAt } }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { formatDateTime } = useFormatters();
  const ownHost = unverifiedHosts.find((host) => !PUBLIC_SHORTENER_HOSTS.includes(host));
  const hostsMessage = t('transfer.review.otherHosts', {
    hosts: formatHosts(unverifiedHosts),
    domain: user.defaultDomain,
  });

  return (
    <>
      {unverifiedHosts.length > 0 && <Banner tone="neutral" icon={Globe} message={hostsMessage} />}
      {ownHost && <OwnDomainCard hostname={ownHost} />}
      {limitResetAt && (
        <Banner
          icon={Clock}
          message={t('transfer.review.dailyLimit', { resetTime: formatDateTime(limitResetAt) })}
        />
      )}
    </>
  );
}
