import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useDomains } from '../../services/queries/domains';
import { BusinessCard } from './BusinessCard';
import { DomainCard } from './DomainCard';
import { isSetupIncomplete } from './isSetupIncomplete';
import { RemoveDomainSheet } from './RemoveDomainSheet';

function DomainsSkeleton() {
  return (
    <Skeleton>
      {['60%', '45%'].map((width) => (
        <Card key={width}>
          <SkeletonBlock width={width} height={26} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function DomainsScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: domains, error, refetch } = useDomains();
  // The cards share one sheet, because a removal unmounts its card.
  const [removal, setRemoval] = useState(null);
  // Only the newest is expanded, which keeps a domain that was just added in view.
  const expandedDomain = domains?.filter(isSetupIncomplete).at(-1);
  const addAction = {
    label: t('domains.add.title'),
    onPress: () => navigation.navigate('AddDomain'),
  };

  return (
    <Screen
      title={t('domains.title')}
      actions={domains?.length > 0 && <IconButton icon={Plus} {...addAction} />}
      refreshControl={<PullToRefresh onRefresh={refetch} />}
    >
      {domains && <OfflineBanner message={t('errors.offline')} />}
      {!domains && !error && <DomainsSkeleton />}
      {!domains && error && <ErrorState error={error} onRetry={refetch} />}
      {domains?.length === 0 && (
        <EmptyState
          icon={Globe}
          title={t('domains.empty.title')}
          message={t('domains.empty.message')}
          action={addAction}
        />
      )}
      {domains?.map((domain) => (
        <DomainCard
          key={domain.id}
          domain={domain}
          isExpandedByDefault={domain === expandedDomain}
          onRemove={() => setRemoval({ domain, isOpen: true })}
        />
      ))}
      <BusinessCard />
      {removal && (
        <RemoveDomainSheet
          domain={removal.domain}
          isOpen={removal.isOpen}
          onClose={() => setRemoval({ ...removal, isOpen: false })}
        />
      )}
    </Screen>
  );
}
