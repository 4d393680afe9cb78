export const flexiErrors = {
  flexi_overdue: 'Pay what is overdue to use Flexi',
  flexi_bill_open: 'No Flexi on an open bill',
  flexi_used_recently: 'You can use Flexi once every 3 months on each loan',
  flexi_option_unavailable: "This loan doesn't have that Flexi option",
  flexi_loan_changed:
    'Your loan changed. Check the new figures and confirm again',
};
