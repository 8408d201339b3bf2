import CircleCheck from 'lucide-react-native/icons/circle-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/account/FormScreen';
import { Introduction } from '../../components/account/Introduction';
import { useAccountForm } from '../../components/account/useAccountForm';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { useSession } from '../../services/providers/SessionProvider';
import { useCreateSupportTicket } from '../../services/queries/account';
import { supportSchema } from '../../utils/accountSchemas';

export function SupportScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const { mutateAsync: createTicket, isSuccess } = useCreateSupportTicket();
  const form = useAccountForm({
    schema: supportSchema,
    defaultValues: { message: '' },
    onSubmit: createTicket,
  });
  const { isDirty } = form.formState;
  const replyNote = email && t('account.support.replyTo', { email });

  if (isSuccess) {
    return (
      <Screen title={t('account.support.title')}>
        <EmptyState
          icon={CircleCheck}
          title={t('account.support.sent')}
          message={replyNote}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('account.support.title')}
      form={form}
      submitLabel={t('account.support.send')}
    >
      <Introduction
        icon={LifeBuoy}
        title={t('account.support.heading')}
        message={t('account.support.message')}
      />
      {!email && (
        <Banner
          message={t('account.support.noEmail')}
          action={{
            label: t('account.changeEmail.add'),
            onPress: () => navigation.navigate('ChangeEmail'),
          }}
        />
      )}
      <Card>
        <FormField
          control={form.control}
          name="message"
          label={t('account.support.label')}
          hint={replyNote}
          multiline
        />
      </Card>
      <DiscardGuard isEnabled={isDirty} />
    </FormScreen>
  );
}
