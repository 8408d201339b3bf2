import { Screen } from '../../components/Screen';

export function BlockedUsersScreen() {
  return <Screen title="BlockedUsers" />;
}
