export const checkout = {
  title: 'Checkout',
  expiresIn: 'Expires in {{time}}',
  tabs: {
    newSale: 'New sale',
    redeem: 'Redeem',
    sales: 'Sales',
    account: 'Account',
  },
  code: {
    type: 'Type the code',
    label: 'Code',
    hint: 'The 8 letters and numbers under the QR.',
  },
  storeScan: {
    title: 'Buy in store',
    hint: "Point at the cashier's Gaan QR",
  },
  request: {
    title: 'Choose a plan',
    term: 'How many months?',
    deals: "This store's deals",
    perMonth: '{{amount}} a month',
    rate: '{{rate}} monthly interest',
    cheapest: 'Cheapest',
    dueAtStore: 'Pay at the store today',
    totalCost: 'Total cost',
    seePlan: 'See my plan',
    unavailable: "This sale isn't available",
    noDeals: 'The store no longer has a deal for this price. Ask the cashier.',
  },
  newSale: {
    item: 'Item',
    itemExample: 'Refrigerator, 7 cu ft',
    itemRequired: "Enter the item's name.",
    price: 'Price',
    showQr: 'Show QR',
    guideTitle: 'Sell on installment',
    guideMessage:
      'The customer scans your QR and picks a plan. You then see what to collect before you hand over the item.',
  },
  redeem: {
    title: 'Redeem a code',
    hint: "Point at the customer's QR",
  },
  statuses: {
    waiting: 'Waiting for a scan',
    choosing: 'Choosing a plan',
    accepted: 'Ready to release',
    handed_over: 'Completed',
    expired: 'Expired',
    cancelled: 'Cancelled',
    returned: 'Returned',
  },
  steps: {
    created: 'QR created',
    waiting: 'Waiting for the customer to scan',
    howToScan: 'In the Gaan app, from Shop',
    choosing: 'Customer is choosing a plan',
    scannedAt: 'Scanned at {{time}}',
    accepted: 'Customer accepted a plan',
    redeemed: 'Code redeemed',
    afterAcceptance: 'After the loan is accepted',
  },
  sale: {
    headlines: {
      accepted: 'Collect from the customer',
      returned: 'Refund to the customer',
    },
    qrLabel: 'QR code for this sale',
    unnamedItem: 'Item',
    customer: 'Customer',
    downPayment: 'Down payment',
    processingFee: 'Processing fee',
    gaanSends: 'Gaan sends your store',
    storeOwes: 'Your store owes Gaan',
    code: 'Purchase code',
    returnUntil: 'Can be returned until',
    repeatRedemption:
      'This code was used before. Check its status before you release anything.',
  },
  handover: {
    step: 'Hand over the item',
    done: 'Item handed over',
    action: 'Confirm handover',
    title: 'Hand over the item?',
    message:
      "Collect {{dueAtStore}} from {{name}} first. Gaan then sends your store {{netProceeds}}, and the customer's loan starts.",
    messageWithoutCash:
      "There's nothing to collect from {{name}}. Gaan sends your store {{netProceeds}}, and the customer's loan starts.",
    confirm: 'Yes, handed over',
  },
  dispatch: {
    step: 'Dispatch the item',
    done: 'Item dispatched',
    action: 'Confirm dispatch',
    title: 'Is the item on its way?',
    message:
      "Check that {{name}} paid you {{dueAtStore}}. Gaan then sends your store {{netProceeds}}, and the customer's loan starts.",
    messageWithoutCash:
      "There's nothing to collect from {{name}}. Gaan sends your store {{netProceeds}}, and the customer's loan starts.",
    confirm: 'Yes, dispatched',
  },
  cancellation: {
    action: 'Cancel this sale',
    title: 'Cancel this sale?',
    message:
      'The code stops working, and the customer owes nothing. If you collected {{dueAtStore}}, give it back.',
    messageWithoutCash:
      'The code stops working, and the customer owes nothing.',
    confirm: 'Yes, cancel it',
  },
  return: {
    action: 'Record a return',
    title: 'Record a full return?',
    message:
      "Refund {{dueAtStore}} to {{name}}. Their loan is cancelled, and your store owes Gaan {{netProceeds}}. This can't be undone.",
    messageWithoutCash:
      "There's nothing to refund to {{name}}. Their loan is cancelled, and your store owes Gaan {{netProceeds}}. This can't be undone.",
    confirm: 'Yes, record it',
  },
  sales: {
    today: 'Today',
    daysAgo_one: '{{count}} day ago',
    daysAgo_other: '{{count}} days ago',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    saleCount_one: '{{count}} completed sale',
    saleCount_other: '{{count}} completed sales',
    collected: 'Collected at the store',
    emptyTitle: 'No sales on this day',
    emptyMessage: 'Each QR you show and each code you redeem appears here.',
  },
  account: {
    cashier: 'Cashier',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: "Your store's sales stay saved.",
    signOutConfirm: 'Yes, sign out',
  },
};
