import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { radius, sizes, spacing } from './theme/tokens';

export function LinkCardSkeleton({ cardCount = 6 }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} isPadded={false} style={styles.card}>
          <SkeletonBlock
            width={sizes.thumbnail}
            height={sizes.thumbnail}
            borderRadius={radius.control}
          />
          <View style={styles.lines}>
            <SkeletonBlock width="75%" height={14} />
            <SkeletonBlock width="55%" height={10} />
            <SkeletonBlock width="25%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 87,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
