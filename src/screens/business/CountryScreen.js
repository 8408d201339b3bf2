import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { createThemedStyles } from '../../components/theme/ThemeProvider';
import { spacing } from '../../components/theme/tokens';
import { listCountries } from '../../utils/countries';

function Divider() {
  return <View style={useStyles().divider} />;
}

/** Returns the selection to the Business screen as its `country` parameter. */
export function CountryScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [search, setSearch] = useState('');

  function renderCountry({ item: { code, name } }) {
    return (
      <OptionRow
        label={name}
        isSelected={code === route.params?.selectedCountry}
        onPress={() => navigation.popTo('Business', { country: code })}
      />
    );
  }

  return (
    <Screen title={t('business.form.country')} variant="modal" isScrollable={false}>
      <View style={styles.search}>
        <TextField
          label={t('business.countries.search')}
          isLabelHidden
          icon={Search}
          value={search}
          onChangeText={setSearch}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <FlashList
        data={listCountries(i18n.language, search)}
        renderItem={renderCountry}
        keyExtractor={({ code }) => code}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t('business.countries.emptyTitle')}
            message={t('business.countries.emptyMessage')}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // The default would keep an old row in view when the search changes.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
}));
