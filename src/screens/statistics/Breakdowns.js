import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useUrlActions } from '../../components/useUrlActions';
import { BreakdownList } from './BreakdownList';
import { buildBreakdownRows } from './breakdownRows';
import { NoClicksCard } from './NoClicksCard';
import { BreakdownSkeleton } from './StatisticsSkeletons';
import { TitledCard } from './TitledCard';

const LOCATION_LEVELS = ['city', 'region', 'country'];
const TRAFFIC_BREAKDOWNS = ['sources', 'referrers', 'devices'];
// DB-IP's licence requires this link, in these words, wherever its locations appear.
const ATTRIBUTION = { label: 'IP Geolocation by DB-IP', url: 'https://db-ip.com' };

function GeolocationAttribution() {
  const { openUrl } = useUrlActions();
  return (
    <Touchable role="link" onPress={() => openUrl(ATTRIBUTION.url)} style={styles.attribution}>
      <Text variant="label" weight={400} color="textSecondary" isLtr style={styles.underline}>
        {ATTRIBUTION.label}
      </Text>
    </Touchable>
  );
}

/** The location and traffic breakdowns of the statistics `query`. */
export function Breakdowns({ query: { data: statistics, error } }) {
  const { t, i18n } = useTranslation();
  const [level, setLevel] = useState(LOCATION_LEVELS[0]);

  if (!statistics) {
    return error ? null : <BreakdownSkeleton />;
  }
  const { rangeClicks } = statistics;
  if (rangeClicks === 0) {
    return <NoClicksCard hasEarlierClicks={statistics.totalClicks > 0} />;
  }

  const rows = buildBreakdownRows(statistics, { t, language: i18n.language });
  const levelOptions = LOCATION_LEVELS.map((value) => ({
    value,
    label: t(`statistics.levels.${value}`),
  }));
  return (
    <>
      <TitledCard title={t('statistics.breakdowns.locations')}>
        <SegmentedControl
          label={t('statistics.breakdowns.locations')}
          options={levelOptions}
          value={level}
          onChange={setLevel}
        />
        <BreakdownList rows={rows[level]} rangeClicks={rangeClicks} />
        <GeolocationAttribution />
      </TitledCard>
      {TRAFFIC_BREAKDOWNS.map((name) => (
        <TitledCard key={name} title={t(`statistics.breakdowns.${name}`)}>
          <BreakdownList rows={rows[name]} rangeClicks={rangeClicks} />
        </TitledCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  attribution: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  underline: { textDecorationLine: 'underline' },
});
