import type { ScreenProps } from '../../navigation';
import { ReviewPane } from './components/ReviewPane';

export function AgentReviewScreen({
  navigation,
  route,
}: ScreenProps<'AgentReview'>) {
  return (
    <ReviewPane
      borrowerId={route.params.borrowerId}
      onBack={navigation.goBack}
    />
  );
}
