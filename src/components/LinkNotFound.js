import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** Replaces the content of a screen whose link was deleted, which a retry cannot load. */
export function LinkNotFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Unlink}
      title={t('statistics.missing.title')}
      message={t('errors.link_not_found')}
      action={{
        label: t('statistics.missing.action'),
        variant: 'secondary',
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
