import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/ThemeProvider';
import { radius, spacing } from '../../components/theme/tokens';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useUrlActions } from '../../components/useUrlActions';
import { getDisplayHost, getLinkTitle } from '../../utils/displayUrl';

/** Opens the post's content through its short link, so that the click is counted. */
export function PostPreview({ post, isTitleComplete = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openUrl } = useUrlActions();
  const title = getLinkTitle(post);
  return (
    <Touchable
      role="link"
      aria-label={t('common.openDestination', { title })}
      onPress={() => openUrl(post.shortUrl)}
      style={styles.preview}
    >
      <Thumbnail link={post} />
      <View style={styles.labels}>
        <Text variant="heading" numberOfLines={isTitleComplete ? undefined : 2}>
          {title}
        </Text>
        {/* Truncates the start, so that a long subdomain cannot hide the registered domain. */}
        <Text variant="caption" color="textSecondary" isLtr numberOfLines={1} ellipsizeMode="head">
          {getDisplayHost(post.longUrl)}
        </Text>
      </View>
      <Icon icon={ArrowUpRight} color="textSecondary" size={18} isDirectional />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  labels: { flex: 1 },
}));
