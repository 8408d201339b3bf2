import { Screen } from '../../components/Screen';

export function ImportExportScreen() {
  return <Screen title="ImportExport" />;
}
