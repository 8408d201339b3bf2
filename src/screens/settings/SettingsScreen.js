import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Shield from 'lucide-react-native/icons/shield';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import {
  hasUnconfirmedEmail,
  UnconfirmedEmailCard,
} from '../../components/account/UnconfirmedEmailCard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { LANGUAGES } from '../../services/i18n/languages';
import { useFormatters } from '../../services/i18n/useFormatters';
import { useServices } from '../../services/providers/ServicesProvider';
import { useSession } from '../../services/providers/SessionProvider';
import { useSettings } from '../../services/providers/SettingsProvider';
import { useDomains } from '../../services/queries/domains';
import { AccountCard } from './AccountCard';
import { RemoveAdsCard } from './RemoveAdsCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { config } = useServices();
  const { user } = useSession();
  const { settings, updateSettings } = useSettings();
  const domainCount = useDomains().data?.length;

  return (
    <Screen variant="tab" title={t('common.tabs.settings')}>
      <AccountCard user={user} onPress={() => navigation.navigate('Account')} />
      {hasUnconfirmedEmail(user) && <UnconfirmedEmailCard />}
      <RemoveAdsCard />
      <ListGroup>
        <SwitchRow
          icon={ClipboardCheck}
          label={t('settings.clipboardAuto')}
          value={settings.clipboardAuto}
          onValueChange={(clipboardAuto) => updateSettings({ clipboardAuto })}
        />
        <SwitchRow
          icon={Copy}
          label={t('settings.autoCopy')}
          value={settings.autoCopy}
          onValueChange={(autoCopy) => updateSettings({ autoCopy })}
        />
        <ListRow
          icon={Languages}
          label={t('settings.language')}
          value={LANGUAGES[settings.language]?.name ?? t('settings.deviceLanguage')}
          onPress={() => navigation.navigate('Language')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Globe}
          label={t('settings.domains')}
          value={domainCount > 0 && formatNumber(domainCount)}
          onPress={() => navigation.navigate('Domains')}
        />
        <ListRow
          icon={ArrowDownUp}
          label={t('settings.importExport')}
          onPress={() => navigation.navigate('ImportExport')}
        />
        <ListRow
          icon={UserX}
          label={t('posts.blockedUsers.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LifeBuoy}
          label={t('account.support.title')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon={Shield}
          label={t('account.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SignOutRow />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center" isLtr>
        Atajo {config.appVersion}
      </Text>
    </Screen>
  );
}
