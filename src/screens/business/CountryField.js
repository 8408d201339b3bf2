import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { getCountryName } from '../../utils/countries';

export function CountryField({ control }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const chosenCountry = useRoute().params?.country;
  const { field, fieldState } = useController({ control, name: 'country' });
  const { value: country, onChange } = field;

  useEffect(() => {
    if (chosenCountry) {
      onChange(chosenCountry);
    }
  }, [chosenCountry, onChange]);

  const label = t('business.form.country');
  const text = country ? getCountryName(country, i18n.language) : t('business.form.chooseCountry');
  return (
    <View style={styles.container}>
      <Text variant="caption" weight={500} color="textSecondary">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${text}`}
        style={[styles.field, fieldState.invalid && styles.invalid]}
        onPress={() => navigation.navigate('Country', { selectedCountry: country })}
      >
        <Text
          variant="heading"
          weight={400}
          color={country ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {text}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
}));
