export const glossary = {
  principal: {
    title: 'Loan amount',
    meaning: 'The price of the item, or the cash amount that you ask for.',
    detail: 'It is also called the principal. Interest is worked out from it.',
    example: 'For a ₱12,000 phone, the loan amount is ₱12,000.',
  },
  downPayment: {
    title: 'Down payment',
    meaning:
      'The part of the price that you pay at the store when you get the item.',
    detail: 'Your monthly payments cover the rest. Some deals need none.',
    example: '10% down on a ₱12,000 phone is ₱1,200.',
  },
  amountFinanced: {
    title: 'Amount financed',
    meaning: 'The loan amount minus your down payment.',
    detail: 'This is how much of your credit limit the loan uses.',
    example: '₱12,000 minus ₱1,200 down leaves ₱10,800 financed.',
  },
  monthlyRate: {
    title: 'Monthly rate',
    meaning: 'The interest added for each month of your loan.',
    detail:
      'It is charged on the full loan amount, and it never changes after you accept.',
    example: '2% a month on ₱10,000 is ₱200 each month.',
  },
  interest: {
    title: 'Interest',
    meaning: 'What you pay for borrowing, on top of the loan amount.',
    detail:
      'It is already inside your monthly payments. A shorter term costs less.',
    example: '₱10,000 at 2% a month for 6 months has ₱1,200 of interest.',
  },
  processingFee: {
    title: 'Processing fee',
    meaning: 'A one-time fee for setting up the loan. 0% deals have none.',
    detail:
      'It is taken out of a cash loan, or paid at the store. It is never in your monthly payments.',
    example: 'Borrow ₱20,000 with a ₱2,690 fee, and you receive ₱17,310.',
  },
  effectiveRate: {
    title: 'Effective rate',
    meaning: 'The true cost of the loan as one rate, with the fee included.',
    detail:
      'It is higher than the monthly rate because you owe less after each payment. It is not an extra charge.',
    example:
      'Comparing two loans of the same length? The lower effective rate is cheaper.',
  },
  netProceeds: {
    title: 'Net proceeds',
    meaning: 'The amount financed minus the processing fee.',
    detail:
      'For a cash loan, it is what you receive. For a purchase, it is what we send the store.',
    example: '₱20,000 minus a ₱2,690 fee is ₱17,310.',
  },
  financeCharge: {
    title: 'Finance charge',
    meaning: 'All the interest and fees added together.',
    detail:
      'It is the whole price of borrowing. There are no late fees or hidden fees.',
    example: '₱2,400 of interest plus a ₱2,690 fee is ₱5,090.',
  },
  totalCost: {
    title: 'Total cost',
    meaning: 'Everything that you pay, from start to finish.',
    detail: 'It is all your monthly payments, plus anything due at the store.',
    example: '₱1,200 at the store plus 12 payments of ₱900 is ₱12,000.',
  },
  installment: {
    title: 'Installment',
    meaning: 'The amount that you pay each month.',
    detail:
      'It is rounded down to the peso, so the last one can be a little higher.',
    example: '₱11,690 over 12 months is 11 payments of ₱974, then ₱976.',
  },
  payoff: {
    title: 'Pay off early',
    meaning: 'One payment that closes your loan today.',
    detail:
      'You skip the interest after your next due date, and there is no penalty.',
    example:
      'Pay off a 12-month loan in month 4, and months 5 to 12 cost no interest.',
  },
  coolingOff: {
    title: 'Cooling-off',
    meaning: 'You have 15 days to change your mind about a loan with interest.',
    detail:
      'Return the net proceeds and owe no interest or fee. If you did this in the past year, you have 3 days and pay interest for the days used.',
    example: 'You received ₱17,310? Pay back ₱17,310 and the loan is closed.',
  },
  creditLimit: {
    title: 'Credit limit',
    meaning: 'The most that you can borrow at one time, across all your loans.',
    detail: 'As you repay what you borrowed, you can use that amount again.',
    example:
      'With a ₱20,000 limit and ₱5,000 in use, you have ₱15,000 to spend.',
  },
  creditLine: {
    title: 'Credit line',
    meaning: "Scan a store's QR Ph code now, and pay for it next month.",
    detail: "A month's purchases make one bill, with no interest and no fee.",
    example: 'Spend ₱500 on May 20, and pay ₱500 by June 15.',
  },
  flexi: {
    title: 'Flexi',
    meaning: 'Move your next due date, or lower your payment by adding months.',
    detail:
      'You can use it once every 3 months on a loan that is not overdue. You see any cost first.',
    example: 'Payday is on the 15th? Move a payment due on the 10th by 5 days.',
  },
  cashback: {
    title: 'Cashback',
    meaning:
      'You get 1% back on each installment that you pay in full and on time.',
    detail: 'It goes straight to your Gaan wallet.',
    example: 'Pay ₱974 on time and get ₱9.74 back.',
  },
  streak: {
    title: 'On-time streak',
    meaning: 'How many installments in a row you have paid on time.',
    detail: 'An overdue one restarts the count, but you keep your tier.',
    example: 'Every 3 in a row move you up one tier.',
  },
  tier: {
    title: 'Tier',
    meaning: 'Your level as a payer, from 1 to 5.',
    detail:
      'Each tier lowers the rate on your next loans. Paying on time moves you up.',
    example: 'The cash rate is 6.9% a month at Tier 1, and 4.14% at Tier 5.',
  },
  autoPay: {
    title: 'Auto-pay',
    meaning: 'We pay each installment from your Gaan wallet on its due date.',
    detail:
      'If your wallet is short, we tell you the day before. Turn it off any time.',
    example:
      'Keep ₱974 in your wallet, and a ₱974 installment is paid at 8:00 AM.',
  },
  overdue: {
    title: 'Overdue',
    meaning:
      'An installment that is not fully paid by the end of its due date.',
    detail:
      'There is no late fee. Your streak restarts, and new loans and Flexi wait until you catch up.',
    example: 'A payment due on May 10 is overdue from May 11.',
  },
};
