import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { formatHandle } from './formatHandle';

const REASONS = ['phishing', 'spam', 'offensive', 'other'];
const MAX_COMMENT_LENGTH = 1000;

// No reason is selected at first, so rows without a mark would not look selectable.
function RadioMark({ isSelected }) {
  return isSelected ? (
    <Icon icon={CircleCheck} color="primary" />
  ) : (
    <Icon icon={Circle} color="textSecondary" />
  );
}

/** The `reason` and `comment` fields of a react-hook-form `control`. */
export function ReportFields({ control, username }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="subtitle">
          {t('posts.report.question')}
        </Text>
        <Text color="textSecondary">
          {t('posts.report.privacy', { handle: formatHandle(username) })}
        </Text>
      </View>
      <ListGroup role="radiogroup" aria-label={t('posts.report.question')}>
        {REASONS.map((reason) => (
          <OptionRow
            key={reason}
            label={t(`posts.report.reasons.${reason}`)}
            isSelected={field.value === reason}
            trailing={<RadioMark isSelected={field.value === reason} />}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
      <FormField
        control={control}
        name="comment"
        label={t('posts.report.comment')}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
