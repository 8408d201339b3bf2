import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useIsOnline } from '../../services/api/connectivity';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useAddDomain, useDomains } from '../../services/queries/domains';

/** Offers to add `hostname` and opens its DNS records. */
export function OwnDomainCard({ hostname }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { data: domains } = useDomains();
  const addDomain = useAddDomain();

  function startVerification() {
    const openDomains = () => navigation.navigate('Domains');
    if (domains?.some((domain) => domain.hostname === hostname)) {
      openDomains();
    } else {
      addDomain.mutate(hostname, { onSuccess: openDomains });
    }
  }

  return (
    <Card>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {t('transfer.ownDomain.title', { host: hostname })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('transfer.ownDomain.description')}
        </Text>
      </View>
      <Button
        variant="muted"
        isCompact
        icon={Globe}
        label={t('transfer.ownDomain.verify')}
        isLoading={addDomain.isPending}
        isDisabled={!isOnline}
        onPress={startVerification}
      />
      {addDomain.isError && <FieldError message={getErrorMessage(addDomain.error)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
