import { Screen } from '../../components/Screen';

export function PostScreen() {
  return <Screen title="Post" />;
}
