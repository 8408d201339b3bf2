import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { DestinationUrl } from '../../components/DestinationUrl';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ExpiryField } from '../../components/linkForm/ExpiryField';
import { FallbackField } from '../../components/linkForm/FallbackField';
import { FormSwitch } from '../../components/linkForm/FormSwitch';
import { SubmitButton } from '../../components/linkForm/SubmitButton';
import { TitleAndTagsFields } from '../../components/linkForm/TitleAndTagsFields';
import { UrlField } from '../../components/linkForm/UrlField';
import { useLinkForm } from '../../components/linkForm/useLinkForm';
import { UtmFields } from '../../components/linkForm/UtmFields';
import { Screen } from '../../components/Screen';
import { ShortUrl } from '../../components/ShortUrl';
import { showToast } from '../../components/toasts';
import { useUpdateLink } from '../../services/queries/links';
import { getChangedFields, toEditValues } from '../../utils/linkForm';
import { useShortUrlReplacement } from './useShortUrlReplacement';

export function EditLinkForm({ link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A refresh of `link` must not change what the member's edits are compared with.
  const [initialValues] = useState(() => toEditValues(link));
  const { form, showError } = useLinkForm(initialValues);
  const { control } = form;
  const { isLookingUp, isReplaced } = useShortUrlReplacement(form);
  const { mutate: updateLink, isPending, isSuccess } = useUpdateLink(link.id);

  const saveChanges = form.handleSubmit((values) =>
    updateLink(getChangedFields(initialValues, values), {
      onSuccess: () => showToast(t('links.edit.saved')),
      onError: showError,
    }),
  );

  // The screen can close only after DiscardGuard has rendered as disabled.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={t('links.edit.title')}
      variant="modal"
      footer={
        <SubmitButton
          control={control}
          label={t('common.save')}
          isLoading={isPending || isLookingUp}
          onPress={() => saveChanges()}
        />
      }
    >
      <Card>
        <View>
          <ShortUrl shortUrl={link.shortUrl} variant="subtitle" />
          <DestinationUrl longUrl={link.longUrl} numberOfLines={3} />
        </View>
        <UrlField
          control={control}
          name="longUrl"
          label={t('links.edit.destination')}
          placeholder={t('links.longUrlPlaceholder')}
          hint={isReplaced ? t('links.edit.shortUrlReplaced') : t('links.edit.destinationHint')}
          returnKeyType="done"
        />
      </Card>
      <Card>
        <TitleAndTagsFields control={control} pageTitle={link.isCustomTitle ? null : link.title} />
      </Card>
      <Card>
        <FormSwitch
          control={control}
          name="isPaused"
          label={t('links.edit.pause')}
          description={t('links.edit.pauseDescription')}
        />
        <ExpiryField control={control} />
        <FallbackField control={control} />
      </Card>
      <Card>
        <UtmFields control={control} />
      </Card>
      <DiscardGuard isEnabled={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
