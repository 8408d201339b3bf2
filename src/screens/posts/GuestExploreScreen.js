import { Screen } from '../../components/Screen';

export function GuestExploreScreen() {
  return <Screen title="GuestExplore" />;
}
