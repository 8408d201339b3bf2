import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmailAddress } from '../../components/account/EmailAddress';
import { FormScreen } from '../../components/account/FormScreen';
import { useAccountForm } from '../../components/account/useAccountForm';
import { UsernameField } from '../../components/account/UsernameField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeroPanel } from '../../components/HeroPanel';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useSession } from '../../services/providers/SessionProvider';
import { useSetUsername } from '../../services/queries/account';
import { useSignOut } from '../../services/queries/me';
import { usernameSchema } from '../../utils/accountSchemas';

export function UsernameScreen() {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const signOut = useSignOut();
  const form = useAccountForm({
    schema: usernameSchema,
    defaultValues: { username: '' },
    onSubmit: useSetUsername().mutateAsync,
  });

  return (
    <FormScreen variant="bare" form={form} submitLabel={t('account.continue')}>
      <HeroPanel isLarge style={styles.hero}>
        <Text role="heading" variant="title">
          {t('account.username.title')}
        </Text>
        {email && (
          <View>
            <Text color="textSecondary">{t('account.username.newAccount')}</Text>
            <EmailAddress email={email} />
          </View>
        )}
        <Button
          variant="text"
          isCompact
          label={t('account.username.startOver')}
          style={styles.backButton}
          onPress={() => signOut()}
        />
      </HeroPanel>
      <Card>
        {/* No autoFocus: on a small phone, the keyboard would push the address out of view. */}
        <UsernameField form={form} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.md },
  backButton: { alignSelf: 'flex-start', marginTop: -spacing.md },
});
