import { Screen } from '../../components/Screen';

export function LinkDetailScreen() {
  return <Screen title="LinkDetail" />;
}
