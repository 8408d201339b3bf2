import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroPanel } from '../../components/HeroPanel';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';

export function SignInHero() {
  const { t } = useTranslation();
  return (
    <HeroPanel isLarge style={styles.panel}>
      <View style={styles.brand}>
        <Logo />
        <Text variant="subtitle" isLtr>
          Atajo
        </Text>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="display">
          {t('account.signIn.headline')}
          {'\n'}
          <Text variant="display" color="primary">
            {t('account.signIn.headlineAccent')}
          </Text>
        </Text>
        <Text color="textSecondary">{t('account.signIn.tagline')}</Text>
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  // Takes the height that the form leaves.
  panel: { flexGrow: 1, justifyContent: 'space-between', marginBottom: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { gap: spacing.md },
});
