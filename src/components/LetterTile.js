import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { TILE_COLORS } from './theme/palettes';

function getTileColors(seed) {
  const hash = [...seed].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) >>> 0, 0);
  return TILE_COLORS[hash % TILE_COLORS.length];
}

function getInitial(text) {
  return text.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase() ?? '#';
}

/** The first letter of `text`, in colors that depend only on `seed`. */
export function LetterTile({ text, seed, size, borderRadius }) {
  const colors = getTileColors(seed);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors.background },
      ]}
    >
      <Text
        variant="subtitle"
        isLtr
        allowFontScaling={false}
        style={{ color: colors.text, fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getInitial(text)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
