import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { createThemedStyles } from '../../components/theme/ThemeProvider';
import { radius, spacing } from '../../components/theme/tokens';

export function BusinessCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={
          <View style={styles.iconTile}>
            <Icon icon={BriefcaseBusiness} />
          </View>
        }
        label={t('domains.business.title')}
        description={t('domains.business.message')}
        onPress={() => navigation.navigate('Business')}
      />
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconTile: {
    padding: spacing.md,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
