import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTags } from '../../services/queries/links';
import { formatTags, MAX_TITLE_LENGTH, parseTags } from '../../utils/linkForm';
import { Chip } from '../Chip';
import { FormField } from '../FormField';
import { spacing } from '../theme/tokens';

const MAX_SUGGESTION_COUNT = 8;

function TagSuggestions({ control }) {
  const { data: usedTags = [] } = useTags();
  const { field } = useController({ control, name: 'tags' });
  const tags = parseTags(field.value);

  function toggleTag(name) {
    const newTags = tags.includes(name) ? tags.filter((tag) => tag !== name) : [...tags, name];
    field.onChange(formatTags(newTags));
  }

  if (usedTags.length === 0) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      {usedTags.slice(0, MAX_SUGGESTION_COUNT).map(({ name }) => (
        <Chip
          key={name}
          label={name}
          isSelected={tags.includes(name)}
          onPress={() => toggleTag(name)}
        />
      ))}
    </View>
  );
}

/** The title and the tags. `pageTitle` is what an empty title stands for, if it is known. */
export function LabelFields({ control, pageTitle }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('links.title')}
        placeholder={pageTitle ?? t('links.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="tags"
        label={t('links.tags')}
        placeholder={t('links.tagsPlaceholder')}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <TagSuggestions control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
