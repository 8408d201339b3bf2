import { useTranslation } from 'react-i18next';

import { SignInPrompt } from './SignInPrompt';
import { Timeline } from './Timeline';
import { Screen } from '../../components/Screen';

export function GuestExploreScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.explore')} isScrollable={false} footer={<SignInPrompt />}>
      <Timeline />
    </Screen>
  );
}
