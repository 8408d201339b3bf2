import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { LinkActions } from '../../components/LinkActions';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { removeScheme } from '../../utils/displayUrl';
import { AuthorLink } from './AuthorLink';
import { PostPreview } from './PostPreview';
import { useAgeFormatter } from './useAgeFormatter';

function LabeledValue({ label, children }) {
  return (
    <View style={styles.labeledValue}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function PostDetails({ post }) {
  const { t } = useTranslation();
  const formatAge = useAgeFormatter();
  return (
    <>
      <Card style={styles.postCard}>
        <View style={styles.byline}>
          <AuthorLink username={post.username} />
          <Text variant="caption" color="textSecondary" style={styles.age}>
            {formatAge(post.publishedAt)}
          </Text>
        </View>
        <PostPreview post={post} showsFullTitle />
      </Card>
      <LinkActions link={post} />
      <Card>
        <LabeledValue label={t('posts.post.shortLink')}>
          <Text variant="heading" isLtr selectable>
            {removeScheme(post.shortUrl)}
          </Text>
        </LabeledValue>
        <LabeledValue label={t('posts.post.destination')}>
          <Text isLtr selectable>
            {post.longUrl}
          </Text>
        </LabeledValue>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  postCard: { gap: 6, padding: spacing.md, paddingTop: 6 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  age: { flexShrink: 0 },
  labeledValue: { gap: 2 },
});
