import { Screen } from '../../components/Screen';

export function BusinessScreen() {
  return <Screen title="Business" />;
}
