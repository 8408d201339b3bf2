import { Screen } from '../../components/Screen';

export function ChangePasswordScreen() {
  return <Screen title="ChangePassword" />;
}
