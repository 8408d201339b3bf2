import { View } from 'react-native';

import { Text } from '../Text';

export function SectionHeading({ title, description }) {
  return (
    <View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </View>
  );
}
