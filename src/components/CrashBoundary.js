import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/providers/ServicesProvider';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function RestartPrompt() {
  const { t } = useTranslation();
  const { appControl } = useServices();
  return (
    <Screen variant="bare">
      <EmptyState
        icon={LifeBuoy}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: () => appControl.restart() }}
      />
    </Screen>
  );
}

/** Reports an error thrown while rendering `children`, and offers a restart in their place. */
export function CrashBoundary({ children }) {
  const { appControl, crashReporter } = useServices();

  function handleError(error) {
    crashReporter.recordError(error);
    // After an error at launch, the splash screen would cover the prompt.
    appControl.hideSplash();
  }

  return (
    <ErrorBoundary FallbackComponent={RestartPrompt} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
