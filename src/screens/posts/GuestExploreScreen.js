import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { SignInPrompt } from './SignInPrompt';
import { Timeline } from './Timeline';

export function GuestExploreScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.explore')} isScrollable={false} footer={<SignInPrompt />}>
      <Timeline />
    </Screen>
  );
}
