import { useTranslation } from 'react-i18next';

import { Timeline } from './Timeline';
import { Screen } from '../../components/Screen';

export function ExploreScreen() {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" title={t('common.tabs.explore')} isScrollable={false}>
      <Timeline />
    </Screen>
  );
}
