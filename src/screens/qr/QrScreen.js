import { Screen } from '../../components/Screen';

export function QrScreen() {
  return <Screen title="Qr" />;
}
