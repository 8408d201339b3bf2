import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles } from '../components/theme/ThemeProvider';
import { COMPACT_FONT_SCALE_LIMIT, radius, sizes, spacing } from '../components/theme/tokens';
import { Touchable } from '../components/Touchable';

/** Shows each tab's `title` and `icon` options, and a dot for a `notice`, which is its spoken hint. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route, isSelected) {
    // Lists scroll to the top on this event.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon, notice } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityHint={notice}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} color={color} />
              {notice && <View style={styles.dot} />}
            </View>
            <Text
              variant="label"
              color={color}
              weight={isSelected ? 600 : 500}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    // A long label widens its tab at the expense of the others.
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    // Android drops the radius of a background that is added later unless the view clips.
    overflow: 'hidden',
  },
  dot: {
    position: 'absolute',
    top: 3,
    end: 12,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
