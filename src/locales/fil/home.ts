import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Hi, {{name}}',
  profile: 'Profile, {{initials}}',
  inboxUnread: 'Inbox, {{unreadCount}} hindi pa nababasa',
  wallet: 'Wallet',
  onTimeCount: '{{streak}} on time',
  limit: {
    available: 'Natitirang limit',
    used: '{{amount}} nagamit',
    total: '{{amount}} limit',
  },
  actions: {
    shop: 'Shop',
    cash: 'Cash',
    scan: 'Scan to Pay',
  },
  nextPayment: {
    title: 'Susunod na hulog · {{date}}',
    installment: '{{title}} · {{seq}}\u00a0sa\u00a0{{termMonths}}',
    pay: 'Magbayad',
  },
  noLoans: {
    title: 'Wala ka pang loan',
    message:
      'Handa na ang limit mo. Makikita mo ang bawat piso bago ka pumayag.',
    apply: 'Gamitin ang limit',
    choose: 'Ano ang kailangan mo?',
    shop: 'Bumili nang hulugan',
    shopHint: 'Sa tindahan, may mga 0%',
    cash: 'Humiram ng cash',
    cashHint: 'Sa e-wallet o bank mo',
  },
  creditLine: {
    title: 'Credit line',
    hint: 'Mag-scan ngayon, bayaran sa susunod na buwan nang walang interes',
  },
  blocked: {
    title: 'Naka-pause ang paghiram',
    rooted:
      'Rooted o jailbroken ang phone na ito. Puwede mo pa ring tingnan at bayaran ang mga loan mo.',
    openChat: 'Mag-chat sa amin',
    openDeletion: 'Tingnan ang request ko',
  },
};
