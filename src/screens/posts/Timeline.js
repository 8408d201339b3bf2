import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { PostList } from './PostList';
import { EmptyState } from '../../components/EmptyState';
import { useExplore } from '../../services/queries/posts';

/** Everyone's public posts, newest first. */
export function Timeline() {
  const { t } = useTranslation();
  const query = useExplore();
  return (
    <PostList
      query={query}
      posts={query.data}
      empty={
        <EmptyState
          icon={Compass}
          title={t('posts.empty.title')}
          message={t('posts.empty.message')}
        />
      }
    />
  );
}
