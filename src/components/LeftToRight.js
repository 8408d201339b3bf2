import { View } from 'react-native';

/** Lays its children out left to right in every language, for URLs and charts. */
export function LeftToRight({ style, ...props }) {
  return <View style={[style, { direction: 'ltr' }]} {...props} />;
}
