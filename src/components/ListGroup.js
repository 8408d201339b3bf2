import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { createThemedStyles } from './theme/ThemeProvider';
import { spacing } from './theme/tokens';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children, ...props }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
