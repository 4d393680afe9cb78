export const cash = {
  title: 'Cash loan',
  amount: 'How much do you need?',
  slider: 'Loan amount',
  available: 'You can borrow up to {{amount}}.',
  example: 'Monthly, over {{months}}',
  payoutAccount: 'Send it to',
  submit: 'See my plan',
  accepted: 'Loan accepted',
  arrival: {
    instant: 'Usually within minutes',
    nextBankingDay: 'By the next banking day',
  },
  sending: {
    title: 'Sending your cash',
    message: "You can leave this screen.\nWe'll tell you when it arrives.",
    step: 'Sending to {{account}}',
    action: 'Back to Home',
  },
  sent: {
    title: 'Your cash is sent',
    message: "We'll remind you before each due date.",
    step: 'Sent to {{account}}',
  },
  failed: {
    title: "We couldn't send your cash",
    message: 'The loan is cancelled. You owe nothing, and your limit is back.',
    step: 'Not sent to {{account}}',
    retry: 'Try again',
    checkAccounts: 'Check my payout accounts',
  },
};
