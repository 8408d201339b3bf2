import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

export function TitledCard({ title, children }) {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}
