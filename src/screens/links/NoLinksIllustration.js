import Link from 'lucide-react-native/icons/link';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SkeletonBlock } from '../../components/Skeleton';
import { createThemedStyles } from '../../components/theme/ThemeProvider';
import { radius, spacing } from '../../components/theme/tokens';

const CARD_STYLES = [
  { width: '100%', opacity: 1 },
  { width: '91%', opacity: 0.6 },
  { width: '82%', opacity: 0.3 },
];

export function NoLinksIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      {CARD_STYLES.map((cardStyle) => (
        <Card key={cardStyle.width} isPadded={false} style={[styles.card, cardStyle]}>
          <View style={styles.tile}>
            <Icon icon={Link} color="primary" />
          </View>
          <View style={styles.lines}>
            <SkeletonBlock width="70%" height={10} />
            <SkeletonBlock width="45%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: {
    width: '100%',
    maxWidth: 300,
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xl,
  },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  tile: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
