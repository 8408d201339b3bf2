import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useExplore } from '../../services/queries/posts';
import { PostList } from './PostList';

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
