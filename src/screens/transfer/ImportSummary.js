import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroPanel } from '../../components/HeroPanel';
import { Text } from '../../components/Text';
import { useSession } from '../../services/providers/SessionProvider';

// No member owns these, so verifying them is not offered.
const PUBLIC_SHORTENER_HOSTS = ['bit.ly', 'bitly.com', 'j.mp', 'dub.sh', 'dub.link', 'tinyurl.com'];
const MAX_NAMED_HOST_COUNT = 5;

function formatHosts(hosts) {
  const names = hosts.slice(0, MAX_NAMED_HOST_COUNT).join(', ');
  return hosts.length > MAX_NAMED_HOST_COUNT ? `${names}…` : names;
}

export function ImportSummary({ fileName, report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { isDryRun, createdCount, unverifiedHosts } = report;
  const ownHost = unverifiedHosts.find((host) => !PUBLIC_SHORTENER_HOSTS.includes(host));
  const hostValues = { hosts: formatHosts(unverifiedHosts), domain: user.defaultDomain };

  return (
    <>
      <HeroPanel>
        <Text variant="caption" weight={600} color="primary" numberOfLines={1}>
          {fileName}
        </Text>
        <Text role="heading" aria-live="polite" variant="subtitle">
          {t(isDryRun ? 'transfer.review.ready' : 'transfer.review.imported', {
            total: createdCount,
          })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('transfer.review.history')}
        </Text>
      </HeroPanel>
      {unverifiedHosts.length > 0 && (
        <Banner icon={Globe} message={t('transfer.review.otherHosts', hostValues)} />
      )}
      {ownHost && (
        <Button
          variant="secondary"
          label={t('transfer.review.verifyHost', { host: ownHost })}
          onPress={() => navigation.navigate('AddDomain', { hostname: ownHost })}
        />
      )}
    </>
  );
}
