import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { DnsRecords } from './DnsRecords';
import { VerifyButton } from './VerifyButton';
import { WebsiteWarning } from './WebsiteWarning';

const STATUS_BADGES = {
  pending: { icon: Clock, tone: 'warning' },
  verified: { icon: Check, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
  suspended: { icon: Ban, tone: 'danger' },
};

function DomainSetup({ domain, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (domain.status === 'suspended') {
    return (
      <View style={styles.section}>
        <Banner tone="danger" message={t('domains.suspendedMessage')} />
        <Button
          variant="muted"
          label={t('domains.contactSupport')}
          onPress={() => navigation.navigate('Support')}
        />
      </View>
    );
  }
  return (
    <View style={[styles.section, styles.setup]}>
      {domain.status === 'failed' && <Banner tone="danger" message={t('domains.failedMessage')} />}
      {domain.hasWebsite && <WebsiteWarning domain={domain} />}
      <DnsRecords domain={domain} />
      <VerifyButton domain={domain} />
      <Button
        variant="dangerText"
        isCompact
        label={t('domains.remove.action')}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

/** Follows `isExpandedByDefault` until the member presses its header. */
export function DomainCard({ domain, isExpandedByDefault, onRemove }) {
  const { t } = useTranslation();
  const [expansionOverride, setExpansionOverride] = useState(null);
  const isExpanded = expansionOverride ?? isExpandedByDefault;
  const statusLabel = t(`domains.status.${domain.status}`);

  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={`${domain.displayHostname}, ${statusLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setExpansionOverride(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.summary}>
          <Text variant="heading" isLtr style={styles.hostname}>
            {domain.displayHostname}
          </Text>
          <Badge label={statusLabel} {...STATUS_BADGES[domain.status]} />
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
      </Touchable>
      {domain.status === 'verified' && !domain.isRouted && (
        <View style={styles.section}>
          <Banner message={t('domains.routing.warning')} />
        </View>
      )}
      {isExpanded && <DomainSetup domain={domain} onRemove={onRemove} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  hostname: { maxWidth: '100%' },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  setup: { paddingBottom: spacing.sm },
  removeButton: { marginTop: -spacing.xs },
});
