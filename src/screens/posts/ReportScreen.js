import { Screen } from '../../components/Screen';

export function ReportScreen() {
  return <Screen title="Report" />;
}
