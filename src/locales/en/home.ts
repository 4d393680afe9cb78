export const home = {
  greeting: 'Hi, {{name}}',
  profile: 'Profile, {{initials}}',
  inboxUnread: 'Inbox, {{unreadCount}} unread',
  wallet: 'Wallet',
  onTimeCount: '{{streak}} on time',
  limit: {
    available: 'Available to spend',
    used: '{{amount}} in use',
    total: '{{amount}} limit',
  },
  actions: {
    shop: 'Shop',
    cash: 'Cash',
    scan: 'Scan to Pay',
  },
  nextPayment: {
    title: 'Next payment · {{date}}',
    installment: '{{title}} · {{seq}} of {{termMonths}}',
    pay: 'Pay',
  },
  noLoans: {
    title: 'No loans yet',
    message: 'Your limit is ready. You see every peso before you agree.',
    apply: 'Apply',
    choose: 'What do you need?',
    shop: 'Buy on installment',
    shopHint: 'At a partner store, some at 0%',
    cash: 'Borrow cash',
    cashHint: 'To your e-wallet or bank',
  },
  creditLine: {
    title: 'Credit line',
    hint: 'Scan now, pay next month at no interest',
  },
  blocked: {
    title: 'New borrowing is paused',
    rooted:
      'This phone is rooted or jailbroken. You can still view and pay your loans.',
    openChat: 'Open chat',
    openDeletion: 'Review my request',
  },
};
