import { Screen } from '../../components/Screen';

export function SupportScreen() {
  return <Screen title="Support" />;
}
