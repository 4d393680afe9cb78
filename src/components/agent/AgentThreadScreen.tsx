import type { ScreenProps } from '../../navigation';
import { ThreadPane } from './components/ThreadPane';

export function AgentThreadScreen({
  navigation,
  route,
}: ScreenProps<'AgentThread'>) {
  return (
    <ThreadPane
      borrowerId={route.params.borrowerId}
      onBack={navigation.goBack}
    />
  );
}
