import type { checkout as english } from '../en/checkout';

export const checkout: typeof english = {
  title: 'Checkout',
  expiresIn: 'Valid pa nang {{time}}',
  tabs: {
    newSale: 'Magbenta',
    redeem: 'I-redeem',
    sales: 'Benta',
    account: 'Account',
  },
  code: {
    type: 'I-type ang code',
    label: 'Code',
    hint: 'Ang 8 letra at numero sa ilalim ng QR.',
  },
  storeScan: {
    title: 'Bumili sa tindahan',
    hint: 'Itapat sa Gaan QR ng cashier',
  },
  request: {
    title: 'Pumili ng plan',
    term: 'Tagal ng hulugan',
    deals: 'Mga deal ng tindahan',
    perMonth: '{{amount}} kada buwan',
    rate: '{{rate}} interes kada buwan',
    cheapest: 'Pinakamura',
    dueAtStore: 'Babayaran sa tindahan',
    totalCost: 'Kabuuang babayaran',
    seePlan: 'Tingnan ang hulog',
    unavailable: 'Hindi magamit ang code',
    noDeals:
      'Wala nang deal ang tindahan para sa presyong ito. Magtanong sa cashier.',
  },
  newSale: {
    item: 'Item',
    itemExample: 'Refrigerator, 7 cu ft',
    itemRequired: 'Ilagay ang pangalan ng item.',
    price: 'Presyo',
    showQr: 'Ipakita ang QR',
    guideTitle: 'Magbenta nang hulugan',
    guideMessage:
      'Mag-i-scan ng QR ang customer at pipili ng plan. Makikita mo ang sisingilin bago mo ibigay ang item.',
  },
  redeem: {
    title: 'Mag-redeem ng code',
    hint: 'Itapat sa QR ng customer',
  },
  statuses: {
    waiting: 'Wala pang scan',
    choosing: 'Pumipili ng plan',
    accepted: 'Ibibigay na',
    handed_over: 'Nabenta na',
    expired: 'Expired na',
    cancelled: 'Na-cancel',
    returned: 'Na-return',
  },
  steps: {
    created: 'Nagawa ang QR',
    waiting: 'Hinihintay mag-scan ang customer',
    howToScan: 'Sa Gaan app, mula sa Shop',
    choosing: 'Pumipili ng plan ang customer',
    scannedAt: 'Na-scan nang {{time}}',
    accepted: 'Tinanggap ng customer ang plan',
    redeemed: 'Na-redeem ang code',
    afterAcceptance: 'Kapag tinanggap na ang loan',
  },
  sale: {
    headlines: {
      accepted: 'Singilin sa customer',
      returned: 'I-refund sa customer',
    },
    qrLabel: 'QR code ng bentang ito',
    unnamedItem: 'Item',
    customer: 'Customer',
    downPayment: 'Down payment',
    processingFee: 'Processing fee',
    gaanSends: 'Ipapadala ng Gaan',
    storeOwes: 'Ibabalik ninyo sa Gaan',
    code: 'Purchase code',
    returnUntil: 'Puwedeng i-return hanggang',
    repeatRedemption:
      'Nagamit na dati ang code na ito. Tingnan muna ang status bago mag-release.',
  },
  handover: {
    step: 'Ibigay ang item',
    done: 'Naibigay ang item',
    action: 'Ibigay ang item',
    title: 'Naibigay na ba?',
    message:
      'Singilin muna ng {{dueAtStore}} si {{name}}. Magpapadala ang Gaan ng {{netProceeds}} sa tindahan, at magsisimula na ang loan.',
    messageWithoutCash:
      'Walang sisingilin kay {{name}}. Magpapadala ang Gaan ng {{netProceeds}} sa tindahan, at magsisimula na ang loan.',
    confirm: 'Oo, naibigay na',
  },
  dispatch: {
    step: 'Ipadala ang item',
    done: 'Naipadala ang item',
    action: 'Ipadala ang item',
    title: 'Naipadala na ba?',
    message:
      'Siguraduhing nagbayad ng {{dueAtStore}} si {{name}}. Magpapadala ang Gaan ng {{netProceeds}} sa tindahan, at magsisimula na ang loan.',
    messageWithoutCash:
      'Walang sisingilin kay {{name}}. Magpapadala ang Gaan ng {{netProceeds}} sa tindahan, at magsisimula na ang loan.',
    confirm: 'Oo, naipadala na',
  },
  cancellation: {
    action: 'I-cancel ang benta',
    title: 'I-cancel ang benta?',
    message:
      'Hindi na gagana ang code, at walang utang ang customer. Kung nasingil mo na ang {{dueAtStore}}, ibalik ito.',
    messageWithoutCash:
      'Hindi na gagana ang code, at walang utang ang customer.',
    confirm: 'Oo, i-cancel',
  },
  return: {
    action: 'I-record ang return',
    title: 'Ire-return ang buong item?',
    message:
      'I-refund ang {{dueAtStore}} kay {{name}}. Maka-cancel ang loan niya, at ibabalik ng tindahan sa Gaan ang {{netProceeds}}. Hindi na ito mababawi.',
    messageWithoutCash:
      'Walang ire-refund kay {{name}}. Maka-cancel ang loan niya, at ibabalik ng tindahan sa Gaan ang {{netProceeds}}. Hindi na ito mababawi.',
    confirm: 'Oo, i-record',
  },
  sales: {
    today: 'Ngayon',
    daysAgo_one: '{{count}} araw na',
    daysAgo_other: '{{count}} araw na',
    previousDay: 'Nakaraang araw',
    nextDay: 'Susunod na araw',
    saleCount_one: '{{count}} natapos na benta',
    saleCount_other: '{{count}} natapos na benta',
    collected: 'Nasingil sa tindahan',
    emptyTitle: 'Walang benta sa araw na ito',
    emptyMessage: 'Dito lalabas ang bawat benta ninyo.',
  },
  account: {
    cashier: 'Cashier',
    signOut: 'Mag-sign out',
    signOutTitle: 'Magsa-sign out?',
    signOutMessage: 'Naka-save pa rin ang mga benta ng tindahan.',
    signOutConfirm: 'Oo, mag-sign out',
  },
};
