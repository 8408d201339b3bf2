import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useSettings } from '../../services/providers/SettingsProvider';

/** Shows a member without links the ways to shorten that the form does not reveal. */
export function ShortcutTips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useSettings();
  return (
    <>
      <Text role="heading" variant="heading" style={styles.title}>
        {t('links.tips.title')}
      </Text>
      <ListGroup>
        {settings.clipboardAuto && (
          <ListRow icon={ClipboardCheck} label={t('links.tips.clipboard')} />
        )}
        <ListRow icon={Share} label={t('links.tips.share')} />
        <ListRow
          icon={ScanLine}
          label={t('links.tips.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
