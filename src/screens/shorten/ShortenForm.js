import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FormSwitch } from '../../components/linkForm/FormSwitch';
import { SubmitButton } from '../../components/linkForm/SubmitButton';
import { UrlField } from '../../components/linkForm/UrlField';
import { useIsOnline } from '../../services/api/connectivity';
import { MoreOptions } from './MoreOptions';
import { SlugField } from './SlugField';

export function ShortenForm({ shortener, isLoading }) {
  const { form, domainSelection, resetCount, submitForm } = shortener;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control } = form;
  const returnKeyProps = {
    returnKeyType: 'go',
    onSubmitEditing: isOnline && !isLoading ? () => submitForm() : undefined,
  };

  return (
    <Card>
      <UrlField
        {...returnKeyProps}
        control={control}
        name="longUrl"
        label={t('links.longUrl')}
        isLabelHidden
        placeholder={t('links.longUrlPlaceholder')}
      />
      <SlugField {...returnKeyProps} control={control} domainSelection={domainSelection} />
      <View>
        <FormSwitch
          control={control}
          name="isPublic"
          label={t('links.publicPost')}
          description={t('links.publicPostDescription')}
        />
        {/* A new key collapses the options after each link. */}
        <MoreOptions key={resetCount} control={control} />
      </View>
      <SubmitButton
        control={control}
        label={t('links.shorten')}
        isLoading={isLoading}
        onPress={() => submitForm()}
      />
    </Card>
  );
}
