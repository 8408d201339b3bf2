import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getCountryName } from '../../utils/countries';

/** The `country` field of `control`. The Country screen returns its value as a route parameter. */
export function CountryField({ control }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const countryParam = useRoute().params?.country;
  const { field, fieldState } = useController({ control, name: 'country' });
  const { value: country, onChange } = field;

  useEffect(() => {
    if (countryParam) {
      onChange(countryParam);
      // Cleared, so that selecting the same country after a form reset also applies.
      navigation.setParams({ country: undefined });
    }
  }, [countryParam, onChange, navigation]);

  const label = t('business.form.country');
  const text = country ? getCountryName(country, i18n.language) : t('business.form.chooseCountry');
  return (
    <FieldFrame
      label={label}
      error={fieldState.error?.message}
      aria-label={`${label}, ${text}`}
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
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
