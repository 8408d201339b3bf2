import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addBreakOpportunity } from '../../components/account/EmailAddress';
import {
  hasUnconfirmedEmail,
  UnconfirmedEmailCard,
} from '../../components/account/UnconfirmedEmailCard';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useFormatters } from '../../services/i18n/useFormatters';
import { useSession } from '../../services/providers/SessionProvider';
import { DeleteAccountRow } from './DeleteAccountRow';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { user } = useSession();
  const { username, email, hasPassword, createdAt } = user;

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
      {hasUnconfirmedEmail(user) && <UnconfirmedEmailCard />}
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
          description={email ? addBreakOpportunity(email) : t('account.notSet')}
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
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
