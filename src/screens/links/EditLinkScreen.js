import { Screen } from '../../components/Screen';

export function EditLinkScreen() {
  return <Screen title="EditLink" />;
}
