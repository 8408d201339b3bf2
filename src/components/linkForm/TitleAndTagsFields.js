import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '../../utils/linkForm';
import { FormField } from '../FormField';
import { TagSuggestions } from './TagSuggestions';

/** `pageTitle` is the destination's own title, if known, which applies while `title` is empty. */
export function TitleAndTagsFields({ control, pageTitle }) {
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
