import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useSession } from '../../services/providers/SessionProvider';
import { LegalNotice } from './LegalNotice';
import { PasswordSignInForm } from './PasswordSignInForm';
import { PlatformSignInButtons } from './PlatformSignInButtons';
import { SignInHero } from './SignInHero';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasSessionExpired } = useSession();
  return (
    <Screen variant="bare">
      <SignInHero />
      {hasSessionExpired && <Banner message={t('errors.unauthorized')} />}
      <PasswordSignInForm />
      <PlatformSignInButtons />
      <Button
        variant="text"
        isCompact
        label={t('account.signIn.browse')}
        onPress={() => navigation.navigate('GuestExplore')}
      />
      <LegalNotice />
    </Screen>
  );
}
