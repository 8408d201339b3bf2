import { Screen } from '../../components/Screen';

export function UsernameScreen() {
  return <Screen title="Username" />;
}
