import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { Timeline } from './Timeline';

export function ExploreScreen() {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" title={t('common.tabs.explore')} isScrollable={false}>
      <Timeline />
    </Screen>
  );
}
