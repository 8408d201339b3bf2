import { Screen } from '../../components/Screen';

export function DomainsScreen() {
  return <Screen title="Domains" />;
}
