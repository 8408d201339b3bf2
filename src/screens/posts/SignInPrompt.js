import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { HeroPanel } from '../../components/HeroPanel';
import { Text } from '../../components/Text';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../components/theme/tokens';

/** The `footer` of each screen that a guest can read. */
export function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroPanel style={styles.panel}>
      <Text weight={500} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={styles.message}>
        {t('posts.guest.message')}
      </Text>
      <Button
        isCompact
        label={t('posts.guest.signIn')}
        onPress={() => navigation.popTo('SignIn')}
        style={styles.button}
      />
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  message: { flex: 1 },
  button: { maxWidth: '55%' },
});
