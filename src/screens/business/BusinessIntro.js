import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroPanel } from '../../components/HeroPanel';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';

const BENEFIT_ICONS = { domain: Globe, invoices: ReceiptText, contact: MessageCircle };

export function BusinessIntro() {
  const { t } = useTranslation();
  return (
    <HeroPanel>
      <Text role="heading" variant="subtitle">
        {t('business.intro.title')}
      </Text>
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <View key={name} style={styles.benefit}>
          <Icon icon={icon} color="primary" />
          <Text color="textSecondary" style={styles.text}>
            {t(`business.intro.${name}`)}
          </Text>
        </View>
      ))}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
