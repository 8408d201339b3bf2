import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Trash2}
      label={t('account.deletion.title')}
      isDestructive
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
