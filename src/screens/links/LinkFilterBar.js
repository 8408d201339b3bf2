import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { spacing } from '../../components/theme/tokens';
import { DEFAULT_LINK_FILTERS } from '../../services/queries/linkCache';
import { LinkFilterSheet } from './LinkFilterSheet';

const MAX_SEARCH_LENGTH = 200;

function ActiveFilter({ icon, label, onRemove }) {
  const { t } = useTranslation();
  return (
    <Chip
      icon={icon}
      trailingIcon={X}
      label={label}
      aria-label={t('myLinks.removeFilter', { name: label })}
      onPress={onRemove}
    />
  );
}

/** The search box, the button of the filter sheet, and a chip for each filter in use. */
export function LinkFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateFilters = (changes) => onChange({ ...filters, ...changes });
  const isSorted = filters.sort !== DEFAULT_LINK_FILTERS.sort;

  const buttons = (
    <View style={styles.buttons}>
      {filters.search !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('myLinks.clearSearch')}
          onPress={() => updateFilters({ search: '' })}
        />
      )}
      <IconButton
        variant="plain"
        icon={SlidersHorizontal}
        label={t('myLinks.sortAndFilter')}
        onPress={() => setIsSheetOpen(true)}
      />
    </View>
  );

  return (
    <View style={styles.bar}>
      <TextField
        role="searchbox"
        label={t('myLinks.search')}
        isLabelHidden
        icon={Search}
        trailing={buttons}
        value={filters.search}
        onChangeText={(search) => updateFilters({ search })}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {(isSorted || filters.tag !== '') && (
        <View style={styles.chips}>
          {isSorted && (
            <ActiveFilter
              icon={ArrowDownWideNarrow}
              label={t('myLinks.sort.clicks')}
              onRemove={() => updateFilters({ sort: DEFAULT_LINK_FILTERS.sort })}
            />
          )}
          {filters.tag !== '' && (
            <ActiveFilter
              icon={Tag}
              label={filters.tag}
              onRemove={() => updateFilters({ tag: '' })}
            />
          )}
        </View>
      )}
      <LinkFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filters={filters}
        onChange={updateFilters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md },
  buttons: { flexDirection: 'row' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
