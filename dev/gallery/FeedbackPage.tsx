import * as UI from '../../src/components/common';

export function FeedbackPage() {
  const { showToast } = UI.useToast();
  const handlePress = () => showToast('Pressed');
  return (
    <>
      <UI.OfflineBanner updatedAt="2027-05-08T01:12:00Z" />
      <UI.Notice message="Paying ahead in part saves no interest." />
      <UI.Notice tone="success" message="Pay by May 10 and get ₱9.74 back" />
      <UI.Notice
        tone="danger"
        title="Payment failed"
        message="Nothing was taken."
        actionLabel="Try again"
        onAction={handlePress}
      />
      <UI.SkeletonHero />
      <UI.SkeletonCard />
      <UI.SkeletonList rowCount={2} />
      <UI.EmptyState
        illustration="noLoans"
        title="No loans yet"
        message="Find a deal at a partner store and pay it monthly."
        actionLabel="Shop deals"
        onAction={handlePress}
      />
      <UI.ErrorState
        message="The request took too long."
        onRetry={handlePress}
      />
      <UI.ResultView
        status="success"
        title="Payment received"
        amount="974.00"
        message="You earned ₱9.74 cashback."
        hasConfetti
      />
    </>
  );
}
