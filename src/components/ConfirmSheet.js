import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../services/i18n/useErrorMessage';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Confirms a destructive action. `message` states the consequence; `error` is its failure. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  error,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => sheetProps.onClose()}
      />
    </Sheet>
  );
}
