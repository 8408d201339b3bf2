import { Screen } from '../../components/Screen';

export function ConfirmEmailScreen() {
  return <Screen title="ConfirmEmail" />;
}
