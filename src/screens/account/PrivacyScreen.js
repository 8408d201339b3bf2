import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { useLegalPages } from '../../components/account/useLegalPages';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { DeleteAccountRow } from './DeleteAccountRow';
import { Fact, FactList } from './FactList';
import { useAdPrivacyOptions } from './useAdPrivacyOptions';

function WebPageRow(props) {
  const trailing = <Icon icon={ExternalLink} color="textSecondary" size={18} isDirectional />;
  return <ListRow role="link" trailing={trailing} {...props} />;
}

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  const adPrivacy = useAdPrivacyOptions();

  return (
    <Screen title={t('account.privacy.title')}>
      <FactList title={t('account.privacy.heading')}>
        <Fact icon={UserRound} text={t('account.privacy.accountData')} />
        <Fact icon={MapPin} text={t('account.privacy.clickData')} />
        <Fact icon={Smartphone} text={t('account.privacy.phoneData')} />
      </FactList>
      <ListGroup>
        <WebPageRow icon={Shield} label={t('account.privacy.policy')} onPress={openPrivacyPolicy} />
        <WebPageRow icon={FileText} label={t('account.privacy.terms')} onPress={openTerms} />
        {adPrivacy.isRequired && (
          <ListRow
            icon={Megaphone}
            label={t('account.privacy.adOptions')}
            onPress={() => adPrivacy.showOptions()}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Download}
          label={t('account.exportLinks')}
          onPress={() => navigation.navigate('ImportExport')}
        />
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
