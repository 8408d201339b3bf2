import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';

export function NoClicksCard({ hasEarlierClicks }) {
  const { t } = useTranslation();
  const content = hasEarlierClicks
    ? { title: t('statistics.emptyRange.title'), message: t('statistics.emptyRange.message') }
    : { title: t('statistics.noClicks.title'), message: t('statistics.noClicks.message') };
  return (
    <Card isPadded={false}>
      <EmptyState icon={MousePointerClick} {...content} />
    </Card>
  );
}
