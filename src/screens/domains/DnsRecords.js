import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';
import { isSetupIncomplete } from './isSetupIncomplete';
import { RecordField } from './RecordField';

function Step({ children }) {
  return <Text weight={500}>{children}</Text>;
}

function Hint({ children }) {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

function RoutingStatus({ isRouted }) {
  const { t } = useTranslation();
  const color = isRouted ? 'primary' : 'textSecondary';
  return (
    <View style={styles.routingStatus}>
      <Icon icon={isRouted ? CircleCheck : CircleDashed} color={color} size={sizes.smallIcon} />
      <Text variant="caption" weight={500} color={color} style={styles.routingLabel}>
        {isRouted ? t('domains.routing.connected') : t('domains.routing.missing')}
      </Text>
    </View>
  );
}

/** The records that `domain` needs: TXT until it is verified, and CNAME always. */
export function DnsRecords({ domain }) {
  const { t } = useTranslation();
  const isVerified = domain.status === 'verified';
  const isApex = domain.hostname.split('.').length === 2;
  return (
    <>
      {!isVerified && (
        <>
          <Step>{t('domains.steps.ownership')}</Step>
          <RecordField label={t('domains.record.name')} value={domain.verifyRecordName} />
          <RecordField label={t('domains.record.value')} value={domain.verifyToken} />
        </>
      )}
      <Step>{isVerified ? t('domains.steps.routingOnly') : t('domains.steps.routing')}</Step>
      <RecordField label={t('domains.record.name')} value={domain.hostname} />
      <RecordField label={t('domains.record.target')} value={domain.routingTarget} />
      <RoutingStatus isRouted={domain.isRouted} />
      {isApex && !domain.isRouted && <Hint>{t('domains.steps.apex')}</Hint>}
      {isSetupIncomplete(domain) && <Hint>{t('domains.steps.relativeName')}</Hint>}
    </>
  );
}

const styles = StyleSheet.create({
  routingStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  routingLabel: { flex: 1 },
});
