import { Screen } from '../../components/Screen';

export function MyLinksScreen() {
  return <Screen title="MyLinks" variant="tab" />;
}
