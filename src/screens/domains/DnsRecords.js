import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';
import { isSetupIncomplete } from './isSetupIncomplete';
import { RecordField } from './RecordField';

function Instruction({ children }) {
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
          <Instruction>{t('domains.steps.ownership')}</Instruction>
          <RecordField label={t('domains.record.name')} value={domain.verifyRecordName} />
          <RecordField label={t('domains.record.value')} value={domain.verifyToken} />
        </>
      )}
      <Instruction>
        {isVerified ? t('domains.steps.routingOnly') : t('domains.steps.routing')}
      </Instruction>
      <RecordField label={t('domains.record.name')} value={domain.hostname} />
      <RecordField label={t('domains.record.target')} value={domain.routingTarget} />
      <RoutingStatus isRouted={domain.isRouted} />
      {isApex && !domain.isRouted && <Instruction>{t('domains.steps.apex')}</Instruction>}
      {isSetupIncomplete(domain) && <Instruction>{t('domains.steps.relativeName')}</Instruction>}
    </>
  );
}

const styles = StyleSheet.create({
  routingStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  routingLabel: { flex: 1 },
});
