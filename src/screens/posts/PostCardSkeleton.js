import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radius, sizes, spacing } from '../../components/theme/tokens';

export function PostCardSkeleton({ cardCount = 6 }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <AuthorSkeleton />
          <SkeletonBlock height={sizes.thumbnail + spacing.lg} borderRadius={radius.control} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function AuthorSkeleton() {
  return (
    <View style={styles.author}>
      <SkeletonBlock width={32} height={32} borderRadius={radius.pill} />
      <SkeletonBlock width="40%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
