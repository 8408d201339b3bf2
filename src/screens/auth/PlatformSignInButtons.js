import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Spinner } from '../../components/Spinner';
import { ApiError } from '../../services/api/ApiError';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useServices } from '../../services/providers/ServicesProvider';
import { usePlatformSignIn, useSignInProviders } from '../../services/queries/auth';

export function PlatformSignInButtons() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { platformSignIn } = useServices();
  const { data: providers = [] } = useSignInProviders();
  const { mutate: signIn, isPending, error } = usePlatformSignIn();

  return (
    <>
      {error && (
        <Banner
          tone="danger"
          message={
            error instanceof ApiError ? getErrorMessage(error) : t('errors.invalid_id_token')
          }
        />
      )}
      {providers.map((provider) => (
        <platformSignIn.Button
          key={provider}
          provider={provider}
          disabled={isPending}
          onPress={() => signIn(provider)}
        />
      ))}
      {isPending && <Spinner />}
    </>
  );
}
