import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../services/i18n/useErrorMessage';
import { Button } from '../Button';
import { Card } from '../Card';
import { spacing } from '../theme/tokens';
import { showErrorToast, showToast } from '../toasts';
import { FormScreen } from './FormScreen';
import { Introduction } from './Introduction';

/** The step that takes a mailed code. `children` are its fields, and `resendCode` is async. */
export function CodeStep({ message, resendCode, onChangeEmail, children, ...screenProps }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const resend = useMutation({
    mutationFn: () => resendCode(),
    onSuccess: () => {
      screenProps.form.resetField('code');
      showToast(t('account.code.resent'));
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  return (
    <FormScreen {...screenProps}>
      <Introduction icon={MailCheck} title={t('account.code.title')} message={message} />
      <Card>{children}</Card>
      <View style={styles.actions}>
        <Button
          variant="text"
          isCompact
          label={t('account.code.resend')}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button
          variant="text"
          isCompact
          label={t('account.useAnotherEmail')}
          onPress={() => onChangeEmail()}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.lg,
  },
});
