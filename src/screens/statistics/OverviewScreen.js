import { Screen } from '../../components/Screen';

export function OverviewScreen() {
  return <Screen title="Overview" />;
}
