import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ExpiryField } from '../../components/linkForm/ExpiryField';
import { FallbackField } from '../../components/linkForm/FallbackField';
import { TitleAndTagsFields } from '../../components/linkForm/TitleAndTagsFields';
import { UtmFields } from '../../components/linkForm/UtmFields';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/ThemeProvider';
import { sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../services/i18n/useFormatters';

const OPTION_NAMES = ['title', 'tags', 'expiresAt', 'fallbackUrl'];

/** One row that expands to the optional fields. It stays expanded while one has an error. */
export function MoreOptions({ control }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { errors } = useFormState({ control });
  const optionCount = useWatch({ control, name: OPTION_NAMES }).filter(Boolean).length;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && OPTION_NAMES.some((name) => name in errors)) {
    setIsExpanded(true);
  }

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text weight={500} style={styles.label}>
          {t('links.moreOptions')}
        </Text>
        {optionCount > 0 && <Badge label={formatNumber(optionCount)} />}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.fields}>
          <TitleAndTagsFields control={control} />
          <View style={styles.divider} />
          <UtmFields control={control} />
          <View style={styles.divider} />
          <ExpiryField control={control} />
          <FallbackField control={control} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
  fields: { gap: spacing.md, paddingVertical: spacing.xs },
  divider: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
}));
