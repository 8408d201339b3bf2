import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { useTags } from '../../services/queries/links';

function TagOptions({ tagsQuery: { data: tags, error }, selectedTag, onSelect }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!tags) {
    return error ? <FieldError message={getErrorMessage(error)} /> : <Spinner />;
  }
  if (tags.length === 0) {
    return <Text color="textSecondary">{t('myLinks.noTags')}</Text>;
  }
  return (
    <View style={styles.tags}>
      {tags.map(({ name }) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === selectedTag}
          onPress={() => onSelect(name === selectedTag ? '' : name)}
        />
      ))}
    </View>
  );
}

/** `onChange` receives the changed filter as soon as it is chosen. */
export function LinkFilterSheet({ isOpen, onClose, filters, onChange }) {
  const { t } = useTranslation();
  // Loaded before the sheet opens, so that the tags are saved for offline use.
  const tagsQuery = useTags();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('myLinks.sortAndFilter')}>
      <SegmentedControl
        label={t('myLinks.sort.label')}
        options={[
          { value: 'newest', label: t('myLinks.sort.newest') },
          { value: 'clicks', label: t('myLinks.sort.clicks') },
        ]}
        value={filters.sort}
        onChange={(sort) => onChange({ sort })}
      />
      <Text role="heading" variant="heading" style={styles.tagsHeading}>
        {t('myLinks.tags')}
      </Text>
      <TagOptions
        tagsQuery={tagsQuery}
        selectedTag={filters.tag}
        onSelect={(tag) => onChange({ tag })}
      />
      <Button label={t('common.done')} onPress={onClose} style={styles.done} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tagsHeading: { marginTop: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  done: { marginTop: spacing.sm },
});
