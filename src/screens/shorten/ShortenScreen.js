import { Screen } from '../../components/Screen';

export function ShortenScreen() {
  return <Screen title="Shorten" variant="tab" />;
}
