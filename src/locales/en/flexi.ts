export const flexi = {
  title: 'Flexi',
  kinds: {
    move_date: 'Move due date',
    change_amount: 'Lower payment',
  },
  slider: {
    move_date: 'Days later',
    change_amount: 'New term',
  },
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  months: '{{termMonths}} months',
  later: '{{length}} later',
  inAll: '{{length}} in all',
  now: 'Now',
  withFlexi: 'With Flexi',
  paymentsLeft_one: '{{count}} payment left',
  paymentsLeft_other: '{{count}} payments left',
  fee: 'Flexi fee',
  addedInterest: 'Added interest',
  newBalance: 'Left to pay with Flexi',
  lastPayment: 'Last payment',
  newSchedule: 'New schedule',
  added: 'New',
  was: 'Was {{value}}',
  nextAvailable: 'You can use Flexi on this loan again on {{date}}.',
  confirm: 'Confirm new plan',
  unavailable: "Flexi isn't available right now",
  backToLoan: 'Back to my loan',
  noOption: {
    title: 'Not for this loan',
    move_date:
      'Another payment falls on the same day. Try lowering your payment instead.',
    change_amount:
      "Credit bills, 24-month loans and very small balances can't be spread further. Try moving the due date instead.",
  },
  done: {
    title: 'Your new plan is set',
    message: 'Next payment, due {{date}}',
    seeSchedule: 'See my schedule',
  },
  history: {
    title: 'Earlier changes',
    moved: 'Moved {{oldDate}} to {{newDate}}',
    extended: 'Extended from {{oldTerm}} to {{newTerm}} months',
    detail: '{{date}} · {{fee}}\u00a0fee',
  },
};
