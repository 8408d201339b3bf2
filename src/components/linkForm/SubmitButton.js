import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../services/api/connectivity';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { sizes, spacing } from '../theme/tokens';

/** A form's main button, with the error that belongs to no field. It is disabled offline. */
export function SubmitButton({ control, ...props }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { errors } = useFormState({ control });
  return (
    <>
      {isOnline && <FieldError message={errors.root?.message} />}
      <Button isDisabled={!isOnline} {...props} />
      {!isOnline && (
        <View style={styles.offlineNote}>
          <Icon icon={WifiOff} color="warning" size={sizes.smallIcon} />
          <Text variant="caption" weight={500} color="warning" style={styles.offlineText}>
            {t('errors.offline')}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offlineNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  offlineText: { flexShrink: 1 },
});
