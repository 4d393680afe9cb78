import type { ScreenProps } from '../../navigation';
import { OverviewPane } from './components/OverviewPane';

export function AgentBorrowerScreen({
  navigation,
  route,
}: ScreenProps<'AgentBorrower'>) {
  return (
    <OverviewPane
      borrowerId={route.params.borrowerId}
      onBack={navigation.goBack}
      onOpen={(name) => navigation.navigate(name, route.params, { pop: true })}
    />
  );
}
