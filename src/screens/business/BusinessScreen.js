import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FieldError } from '../../components/FieldError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toasts';
import { useIsOnline } from '../../services/api/connectivity';
import { useSession } from '../../services/providers/SessionProvider';
import { useBusinessRequests } from '../../services/queries/businessRequests';
import { BusinessIntro } from './BusinessIntro';
import { RequestFields } from './RequestFields';
import { RequestList } from './RequestList';
import { useRequestForm } from './useRequestForm';

export function BusinessScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const isOnline = useIsOnline();
  const requestsQuery = useBusinessRequests();
  const [isAddingRequest, setIsAddingRequest] = useState(false);
  const { form, prefillFrom, isSubmitting, hasUnsentText, formError, submit } = useRequestForm({
    onSent: () => {
      setIsAddingRequest(false);
      showToast(t('business.form.sent'));
    },
  });

  const latestRequest = requestsQuery.data?.[0];
  // With earlier requests, their status comes first and the form opens on demand.
  const isFormShown =
    isAddingRequest || hasUnsentText || (requestsQuery.isFetched && !latestRequest);

  function startNewRequest() {
    if (latestRequest) {
      prefillFrom(latestRequest);
    }
    setIsAddingRequest(true);
  }

  const footer = isFormShown ? (
    <>
      <FieldError message={formError} />
      <Button
        label={t('business.form.send')}
        isLoading={isSubmitting}
        isDisabled={!isOnline || !email}
        onPress={submit}
      />
    </>
  ) : (
    <Button icon={Plus} label={t('business.newRequest')} onPress={startNewRequest} />
  );

  return (
    <Screen
      title={t('business.title')}
      refreshControl={<PullToRefresh onRefresh={requestsQuery.refetch} />}
      footer={footer}
    >
      <OfflineBanner message={t('errors.offline')} />
      <BusinessIntro />
      {isFormShown && !email && (
        <Banner
          message={t('errors.email_required')}
          action={{
            label: t('business.form.addEmail'),
            onPress: () => navigation.navigate('ChangeEmail'),
          }}
        />
      )}
      {isFormShown && (
        <RequestFields form={form} replyAddress={email} autoFocus={isAddingRequest} />
      )}
      <RequestList query={requestsQuery} />
      <DiscardGuard isEnabled={hasUnsentText} />
    </Screen>
  );
}
