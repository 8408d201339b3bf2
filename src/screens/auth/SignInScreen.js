import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { LegalNotice } from './LegalNotice';
import { PasswordSignInForm } from './PasswordSignInForm';
import { PlatformSignInButtons } from './PlatformSignInButtons';
import { SignInHero } from './SignInHero';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen variant="bare">
      <SignInHero />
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
