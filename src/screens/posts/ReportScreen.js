import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { useFormErrorHandler } from '../../components/useFormErrorHandler';
import { useSendReport } from '../../services/queries/moderation';
import { ReportConfirmation } from './ReportConfirmation';
import { ReportFields } from './ReportFields';

const reportSchema = object({
  reason: string().required('posts.report.reasonRequired'),
  comment: string().trim(),
});

/** Reports the post `postId` of `username`, or without `postId` the user. */
export function ReportScreen({ route }) {
  const { username, postId } = route.params;
  const { t } = useTranslation();
  const form = useForm({
    resolver: yupResolver(reportSchema),
    defaultValues: { reason: '', comment: '' },
  });
  const { dirtyFields, errors } = form.formState;
  const showError = useFormErrorHandler(form);
  const reportMutation = useSendReport({ username, postId });
  const submitReport = form.handleSubmit((report) =>
    reportMutation.mutate(report, { onError: showError }),
  );
  const title = postId ? t('posts.report.post') : t('posts.report.user');

  if (reportMutation.isSuccess) {
    return <ReportConfirmation title={title} username={username} />;
  }

  const footer = (
    <>
      <FieldError message={errors.root?.message} />
      <Button
        label={t('posts.report.submit')}
        isLoading={reportMutation.isPending}
        onPress={submitReport}
      />
    </>
  );
  return (
    <Screen variant="modal" title={title} footer={footer}>
      <ReportFields control={form.control} username={username} />
      <DiscardGuard isEnabled={Boolean(dirtyFields.comment)} />
    </Screen>
  );
}
