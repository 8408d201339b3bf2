import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getQueryParameter, setQueryParameter } from '../../utils/queryParameters';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { VERBATIM_INPUT_PROPS } from './inputProps';

const PARAMETERS = [
  { name: 'utm_source', labelKey: 'links.utm.source', example: 'instagram' },
  { name: 'utm_medium', labelKey: 'links.utm.medium', example: 'social' },
  { name: 'utm_campaign', labelKey: 'links.utm.campaign', example: 'promo' },
];

/** These fields have no state of their own: they read and write the query of `longUrl`. */
export function UtmFields({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'longUrl' });
  const hasUrl = field.value.trim() !== '';
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {t('links.utm.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {hasUrl ? t('links.utm.description') : t('links.utm.urlRequired')}
        </Text>
      </View>
      {hasUrl &&
        PARAMETERS.map(({ name, labelKey, example }) => (
          <TextField
            {...VERBATIM_INPUT_PROPS}
            key={name}
            label={t(labelKey)}
            placeholder={t('links.utm.example', { example })}
            returnKeyType="done"
            value={getQueryParameter(field.value, name)}
            onChangeText={(text) => field.onChange(setQueryParameter(field.value, name, text))}
          />
        ))}
    </>
  );
}
