import { Screen } from '../../components/Screen';

export function AddDomainScreen() {
  return <Screen title="AddDomain" />;
}
