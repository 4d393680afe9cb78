import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  title: 'Scan to Pay',
  hint: 'Itapat sa QR Ph code ng tindahan',
  available: '{{amount}} ang puwedeng gamitin',
  blocked: 'Naka-pause ang Scan to Pay',
  offlineMessage: 'Bubukas ang scanner pagbalik ng internet mo.',
  scanAgain: 'Scan ulit',
  seeLoans: 'Tingnan ang mga loan ko',
  payAmount: 'Bayaran ang {{amount}}',
  storeFee: 'Fee ng tindahan',
  billDue: 'Due ng bill',
  camera: {
    askTitle: 'Mag-scan gamit ang camera',
    askMessage:
      'Pambasa lang ng QR code ang camera rito. Hindi ito kumukuha o nagse-save ng litrato.',
    allow: 'Payagan ang camera',
    offTitle: 'Naka-off ang camera para sa Gaan',
    offMessage:
      'Kailangan ito para mabasa ang QR code. I-on ang Camera para sa Gaan sa Settings, tapos bumalik dito.',
    openSettings: 'Buksan ang Settings',
    settingsFailed: 'Hindi bumukas ang Settings. Buksan ito sa home screen.',
    failedTitle: 'Hindi bumukas ang camera',
    failedMessage: 'Isara ang ibang app na gumagamit nito, tapos subukan ulit.',
    reading: 'Binabasa ang code…',
    torchOn: 'Buksan ang flashlight',
    torchOff: 'Patayin ang flashlight',
  },
  problems: {
    qr_invalid: 'Hindi mabasa ang code na ito',
    qr_unsupported: 'Hindi ito QR Ph code',
    qr_personal_code: 'Personal na code ito',
    other: 'Hindi natuloy',
  },
  pay: {
    amount: 'Halaga',
    fixedAmount: 'Itinakda ng tindahan',
    tip: 'Tip (optional)',
    feeUnknown: 'Idadagdag sa halaga',
    availableLimit: 'Puwede pang gamitin',
    interest: 'Interes',
    noInterest: 'Wala',
    overCap: 'Hanggang {{amount}} lang kada bayad',
    pay: 'Magbayad',
    pinMessage:
      'Magbayad ng {{amount}} sa {{merchant}}.\nIsasama ito sa bill mo na due sa {{date}}, walang interes.',
  },
  receipt: {
    title: 'Resibo',
    titles: {
      pending: 'Binabayaran ang tindahan…',
      paid: 'Bayad na',
      partlyRefunded: 'May na-refund',
      refunded: 'Na-refund',
      failed: 'Hindi natuloy ang bayad',
    },
    messages: {
      pending: 'Kusa itong mag-a-update. Huwag nang magbayad ulit.',
      paid: 'Nasa credit line mo ito, walang interes.',
      partlyRefunded:
        'Ibinabawas muna sa bill mo ang refund. Sa wallet mo napupunta ang sobra.',
      refunded:
        'Ibinabawas muna sa bill mo ang refund. Sa wallet mo napupunta ang sobra.',
      failed:
        'Hindi nabayaran ang tindahan. Wala kang utang dito, at balik na ang limit mo.',
    },
    showCashier: 'Ipakita ito sa cashier.',
    store: 'Tindahan',
    date: 'Petsa',
    tip: 'Tip',
    refund: 'Ni-refund ng tindahan',
    walletRefund: 'Napunta sa wallet mo',
    reference: 'Reference',
    seeBill: 'Bill ko',
    getHelp: 'Tulong',
  },
  creditLine: {
    title: 'Credit line',
    periods: { thisMonth: 'Ngayong buwan', pastBills: 'Mga dating bill' },
    nextBillDue: 'Bili ngayon, bayad sa',
    unpaidPastBill: 'May {{amount}} ka pang babayaran sa bill ng {{month}}.',
    openBill: 'Tingnan ang bill',
    noPurchasesTitle: 'Wala ka pang binili',
    noPurchasesMessage:
      'I-scan ang QR Ph code ng kahit anong tindahan, at bayaran sa susunod na buwan nang walang interes.',
    noBillsTitle: 'Wala pang dating bill',
    noBillsMessage:
      'Nagiging isang bill ang mga binili mo kada buwan. Dito mo sila makikita.',
    states: {
      pending: 'Pinoproseso',
      partlyRefunded: 'Na-refund ang {{amount}}',
      refunded: 'Na-refund',
      failed: 'Hindi natuloy',
    },
  },
  bill: {
    title: 'Credit bill',
    leftToPay: 'Natitirang babayaran para sa {{month}}',
    progress: 'Bayad na ang {{paid}} sa {{total}}',
    due: 'Due sa {{date}}',
    overdue: 'Overdue, due noong {{date}}',
    paid: 'Bayad na lahat',
    refunded: 'Na-refund lahat',
    purchases: 'Mga binili',
    details: 'Mga bayad at Flexi',
  },
};
