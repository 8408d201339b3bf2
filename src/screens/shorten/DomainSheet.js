import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { useSession } from '../../services/providers/SessionProvider';
import { useDomains } from '../../services/queries/domains';

export function DomainSheet({ domain, domains, selectDomainId, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { data: addedDomains } = useDomains();
  const options = [{ id: null, displayHostname: user.defaultDomain }, ...domains];

  function selectOption(id) {
    selectDomainId(id);
    onClose();
  }

  function openDomains() {
    onClose();
    navigation.navigate('Domains');
    // Domains stays below the form, because it shows the DNS records of the added domain.
    if (addedDomains?.length === 0) {
      navigation.navigate('AddDomain');
    }
  }

  return (
    <Sheet title={t('links.domain.title')} isOpen={isOpen} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={t('links.domain.title')}>
        {options.map(({ id, displayHostname }) => (
          <OptionRow
            key={displayHostname}
            label={displayHostname}
            isSelected={id === (domain?.id ?? null)}
            onPress={() => selectOption(id)}
          />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        icon={Globe}
        label={domains.length > 0 ? t('links.domain.manage') : t('links.domain.useOwn')}
        onPress={openDomains}
      />
    </Sheet>
  );
}
