import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useTags } from '../../services/queries/links';
import { formatTags, parseTags } from '../../utils/linkForm';
import { Chip } from '../Chip';
import { spacing } from '../theme/tokens';

const MAX_SUGGESTION_COUNT = 8;

/** The member's most used tags. Each chip adds its tag to the `tags` field, or removes it. */
export function TagSuggestions({ control }) {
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

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
