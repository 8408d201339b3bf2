import { StyleSheet, View } from 'react-native';

import { useFontScale } from './fontScale';
import { Icon } from './Icon';
import { getTextStyle } from './theme/typography';

/** An `Icon` centered on the first line of the text beside it, which has `script` and `textVariant`. */
export function FirstLineIcon({ script, textVariant, ...iconProps }) {
  const height = getTextStyle(script, textVariant).lineHeight * useFontScale();
  return (
    <View style={[styles.container, { height }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
});
