import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from './theme/tokens';

/** `variant` is 'tab' (a large title), 'stack' (a back button) or 'modal' (a close button). */
export function ScreenHeader({ title, variant = 'stack', actions, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = variant === 'tab';
  const isModal = variant === 'modal';

  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          icon={isModal ? X : ChevronLeft}
          label={isModal ? t('common.close') : t('common.back')}
          isDirectional
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Text
        role={title ? 'heading' : undefined}
        variant={isTab ? 'title' : 'heading'}
        align={isTab ? 'start' : 'center'}
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.actions, !isTab && styles.balancedActions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.sm + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // As wide as the back button, which keeps the title centered.
  balancedActions: { minWidth: sizes.touchTarget },
});
