import { yupResolver } from '@hookform/resolvers/yup';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FieldError } from '../../components/FieldError';
import { FormField } from '../../components/FormField';
import { HeroPanel } from '../../components/HeroPanel';
import { Screen } from '../../components/Screen';
import { ShortUrl } from '../../components/ShortUrl';
import { Text } from '../../components/Text';
import { useFormErrorHandler } from '../../components/useFormErrorHandler';
import { useAddDomain } from '../../services/queries/domains';
import { getUrlErrorCode, splitUrl } from '../../utils/webAddresses';

const EXAMPLE_HOSTNAME = 'go.example.com';

const domainSchema = object({
  hostname: string()
    .trim()
    .test('host', 'errors.hostname_invalid', (text) => getUrlErrorCode(text) === null),
});

function LinkExample({ control }) {
  const { t } = useTranslation();
  const { host } = splitUrl(useWatch({ control, name: 'hostname' }));
  return (
    <HeroPanel>
      <Text variant="caption" color="textSecondary">
        {t('domains.add.preview')}
      </Text>
      <ShortUrl
        shortUrl={`${host || EXAMPLE_HOSTNAME}/menu`}
        variant="subtitle"
        slugColor="primary"
      />
    </HeroPanel>
  );
}

export function AddDomainScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: yupResolver(domainSchema), defaultValues: { hostname: '' } });
  const { isDirty, errors } = form.formState;
  const showError = useFormErrorHandler(form);
  const { mutate: addDomain, isPending, isSuccess } = useAddDomain();
  const submitDomain = form.handleSubmit(({ hostname }) =>
    addDomain(hostname, { onError: showError }),
  );

  // An effect, so that the discard guard is disabled before the screen closes.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  const footer = (
    <>
      <FieldError message={errors.root?.message} />
      <Button label={t('domains.add.title')} isLoading={isPending} onPress={submitDomain} />
    </>
  );
  return (
    <Screen variant="modal" title={t('domains.add.title')} footer={footer}>
      <LinkExample control={form.control} />
      <FormField
        control={form.control}
        name="hostname"
        label={t('domains.add.label')}
        placeholder={EXAMPLE_HOSTNAME}
        hint={t('domains.add.hint')}
        icon={Globe}
        isLtr
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
        onSubmitEditing={isPending ? undefined : submitDomain}
      />
      <DiscardGuard isEnabled={isDirty && !isSuccess} />
    </Screen>
  );
}
