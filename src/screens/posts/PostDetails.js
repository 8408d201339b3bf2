import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { LinkActions } from '../../components/LinkActions';
import { spacing } from '../../components/theme/tokens';
import { useFormatters } from '../../services/i18n/useFormatters';
import { removeScheme } from '../../utils/displayUrl';
import { AuthorLink } from './AuthorLink';
import { PostPreview } from './PostPreview';

export function PostDetails({ post }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <Card style={styles.postCard}>
        <AuthorLink username={post.username} caption={formatDateTime(post.publishedAt)} />
        <PostPreview post={post} isTitleComplete />
      </Card>
      <LinkActions link={post} />
      <Card>
        <LabeledValue
          label={t('posts.post.shortLink')}
          value={removeScheme(post.shortUrl)}
          variant="heading"
          isLtr
        />
        <LabeledValue label={t('posts.post.destination')} value={post.longUrl} isLtr />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  postCard: { gap: spacing.sm, padding: spacing.md },
});
