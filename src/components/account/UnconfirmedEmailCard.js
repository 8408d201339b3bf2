import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useSession } from '../../services/providers/SessionProvider';
import { useRequestEmailConfirmation } from '../../services/queries/account';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { EmailAddress } from './EmailAddress';

// A code lasts 15 minutes, of which the member needs some to find and type it.
const SIGN_UP_CODE_MAX_AGE_MS = 10 * 60 * 1000;

export function hasUnconfirmedEmail(user) {
  return Boolean(user.email) && !user.isEmailVerified;
}

/** Shows the address in full, because the owner of a mistyped one can reset the password. */
export function UnconfirmedEmailCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { email, createdAt } = useSession().user;
  const { mutate: requestCode, isPending, error } = useRequestEmailConfirmation();

  function startConfirmation() {
    const openCodeScreen = () => navigation.navigate('ConfirmEmail');
    if (Date.now() - createdAt < SIGN_UP_CODE_MAX_AGE_MS) {
      openCodeScreen();
    } else {
      requestCode(undefined, { onSuccess: openCodeScreen });
    }
  }

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <Icon icon={MailWarning} color="warning" />
        <View style={styles.texts}>
          <Text variant="caption" weight={500} color="warning">
            {t('account.confirmEmail.prompt')}
          </Text>
          <EmailAddress email={email} />
        </View>
      </View>
      {error && <FieldError message={getErrorMessage(error)} />}
      <View style={styles.actions}>
        <Button
          isCompact
          label={t('account.confirm')}
          isLoading={isPending}
          style={styles.action}
          onPress={startConfirmation}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('account.changeEmail.change')}
          style={styles.action}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.warningContainer,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
}));
