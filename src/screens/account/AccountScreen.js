import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useFormatters } from '../../services/i18n/useFormatters';
import { useSession } from '../../services/providers/SessionProvider';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { username, email, isEmailVerified, hasPassword, createdAt } = useSession().user;

  return (
    <Screen title={t('account.title')}>
      <View style={styles.identity}>
        <Avatar username={username} size={80} />
        <View>
          <Text variant="subtitle" align="center" isLtr>
            @{username}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('account.memberSince', { date: formatDate(createdAt) })}
          </Text>
        </View>
      </View>
      {email && !isEmailVerified && (
        <Banner
          message={t('account.confirmEmail.prompt')}
          action={{
            label: t('account.confirm'),
            onPress: () => navigation.navigate('ConfirmEmail'),
          }}
        />
      )}
      <ListGroup>
        <ListRow
          icon={AtSign}
          label={t('account.username.label')}
          description={username}
          onPress={() => navigation.navigate('ChangeUsername')}
        />
        <ListRow
          icon={Mail}
          label={t('account.fields.email')}
          description={email ?? t('account.notSet')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        {/* A password signs in only together with an address. */}
        {email && (
          <ListRow
            icon={Lock}
            label={t('account.fields.password')}
            description={hasPassword ? t('account.password.change') : t('account.notSet')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Globe}
          label={t('account.publicProfile')}
          onPress={() => navigation.navigate('Profile', { username })}
        />
        <ListRow
          icon={Trash2}
          label={t('account.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
