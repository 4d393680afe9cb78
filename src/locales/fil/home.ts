import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Hi, {{name}}',
  profile: 'Profile, {{initials}}',
  inboxUnread: 'Inbox, {{unreadCount}} hindi pa nababasa',
  wallet: 'Wallet',
  onTimeCount: '{{streak}} on time',
  limit: {
    available: 'Puwede pang gamitin',
    used: '{{amount}} nagamit',
    total: '{{amount}} limit',
  },
  actions: {
    shop: 'Shop',
    cash: 'Cash',
    scan: 'Scan to Pay',
  },
  nextPayment: {
    title: 'Susunod na bayad · {{date}}',
    installment: '{{title}} · {{seq}}/{{termMonths}}',
    pay: 'Magbayad',
  },
  noLoans: {
    title: 'Wala ka pang loan',
    message:
      'Handa na ang limit mo. Makikita mo ang bawat piso bago ka pumayag.',
    apply: 'Mag-apply ng loan',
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
    title: 'Hindi muna puwedeng humiram',
    rooted:
      'Rooted o jailbroken ang phone na ito. Puwede mo pa ring tingnan at bayaran ang mga loan mo.',
    openChat: 'Buksan ang chat',
    openDeletion: 'Tingnan ang request ko',
  },
};
