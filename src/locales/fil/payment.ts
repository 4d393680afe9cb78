import type { payment as english } from '../en/payment';

export const payment: typeof english = {
  title: 'Bayad',
  autoPay: 'Auto-pay',
  askInChat: 'Magtanong tungkol sa bayad na ito',
  seeLoan: 'Tingnan ang loan',
  pay: {
    title: 'Magbayad',
    submit: 'Bayaran ang {{amount}}',
    amountLabel: 'Magkano ang ibabayad?',
    dueOn: '{{title}} · due sa {{date}}',
    overdueSince: '{{title}} · due noong {{date}}',
    modes: {
      due: 'Hulog',
      payoff: 'Lahat',
      other: 'Ibang halaga',
    },
    cashbackHint: 'May {{amount}} cashback kung bayad ka na sa {{date}}',
    previewFailed: 'Hindi ma-load kung saan mapupunta ang bayad',
    outcomeUnknown:
      'Hindi pa ma-confirm ang bayad. I-tap lang ulit ang Bayaran. Hindi ito madodoble.',
    ended: {
      title: 'Wala nang babayaran',
      message: 'Wala ka nang utang sa loan na ito.',
    },
    notStarted: {
      title: 'Wala pang babayaran',
      message: 'Puwede nang magbayad kapag natanggap mo na ang item o cash.',
    },
  },
  payoff: {
    savings: 'Makakatipid ka ng {{savings}}',
    closesLoan: 'Tapos na ang loan pagkatapos nito',
    noPenalty: 'Walang penalty kahit maaga kang magbayad.',
    coolingOff:
      'Hanggang {{date}} lang ang cooling-off price na ito. Wala itong cashback o streak.',
    partSavesNothing: 'Walang bawas sa interes kung partial lang ang advance.',
    offer: 'Bayaran ang buong {{amount}} ngayon para makatipid ng {{savings}}.',
  },
  groups: {
    wallet: 'Gaan wallet',
    ewallet: 'E-wallet',
    bank: 'Online banking',
    counter: 'Over the counter',
    qr: 'QR Ph',
  },
  groupHints: {
    ewallet: 'GCash, Maya at iba pa',
    bank: 'BDO, BPI at iba pa',
    counter: '7-Eleven, LBC at iba pa',
    qr: 'Kahit anong bank app',
  },
  postingTime: {
    instant: 'Instant',
    minutes: 'Minuto\u00a0lang',
    three_banking_days: 'Hanggang 3 banking days',
  },
  methods: {
    title: 'Paano magbayad',
    choose: 'Pumili kung paano magbabayad',
    selected: 'Gamit ang {{name}}',
    search: 'Maghanap',
    noMatchTitle: 'Walang nahanap',
    noMatchMessage: 'Gumagana ang QR Ph sa kahit anong bank app o e-wallet.',
    showQr: 'Ipakita ang QR Ph',
    lastUsed: '{{name}} (huling\u00a0gamit)',
    range: '{{min}}–{{max}}',
    from: '{{min}} pataas',
    upTo: 'Hanggang {{max}}',
    walletShort: 'Kulang ng {{amount}} ang wallet mo. Pumili ng ibang paraan.',
    belowMinimum: '{{amount}} pataas ang tinatanggap ng {{name}}.',
    aboveMaximum: 'Hanggang {{amount}} lang kada bayad sa {{name}}.',
  },
  breakdown: {
    previewTitle: 'Saan mapupunta ang bayad',
    receiptTitle: 'Saan napunta ang bayad',
    installment: 'Hulog sa {{date}}',
    partOfInstallment: 'Partial sa {{date}}',
    installments: '{{installmentCount}} hulog',
    remainingInstallments: 'Lahat ng natitirang hulog',
    excess: 'Sobra, nasa wallet mo',
    savings: 'Tipid mo',
    cashback: 'Cashback',
    totalUnpaid: 'Natitirang babayaran',
  },
  pending: {
    status: 'Hinihintay ang bayad mo',
    deadline: '{{name}} · hanggang {{time}}',
    preparingTitle: 'Kumokonekta sa {{name}}',
    preparingMessage:
      'Medyo natatagalan. Lalabas dito maya-maya kung paano magbayad. Wala pang nababawas sa iyo.',
    posting: {
      instant: 'Lalabas ang resibo pagkabayad mo.',
      minutes:
        'Papasok ito sa loob ng ilang minuto, o kinabukasan sa ilang branch. Ang petsa ng pagbayad mo ang susundin.',
      three_banking_days:
        'Puwedeng umabot nang 3 banking days bago pumasok. Ang petsa ng pagbayad mo ang susundin.',
    },
  },
  link: {
    open: 'Buksan ang {{name}}',
    openFailed: 'Hindi mabuksan ang {{name}}. Pakisubukan ulit.',
    steps: {
      first: 'I-tap ang “Buksan ang {{name}}”.',
      second: 'Mag-log in at i-confirm ang {{amount}} para sa Gaan.',
      third: 'Bumalik dito para sa resibo mo.',
    },
  },
  counter: {
    reference: 'Reference number',
    steps: {
      first: 'Pumunta sa kahit anong {{name}}.',
      second: 'Piliin ang Gaan bilang biller at ibigay ang reference number.',
      third:
        'Magbayad ng {{amount}} at itabi ang resibo. Wala kaming dagdag na fee.',
    },
  },
  qr: {
    label: 'QR Ph code para sa {{amount}}',
    share: 'I-save o i-share ang QR',
    steps: {
      first: 'I-save ang code na ito, o i-scan gamit ang ibang phone.',
      second:
        'Sa bank o e-wallet app mo, piliin ang Scan QR, tapos i-upload ito.',
      third: 'I-confirm ang {{amount}} para sa Gaan.',
    },
  },
  alreadyPaid: {
    action: 'Nakabayad na ako',
    notReceivedTitle: 'Hindi pa pumapasok',
    notReceived:
      'Huwag magbayad ulit. Pagpasok nito, ang petsa ng pagbayad mo ang susundin.',
    checkFailedTitle: 'Hindi ma-check ngayon',
  },
  failure: {
    expired: {
      title: 'Nag-expire ang bayad',
      message: 'Walang pumasok mula sa {{name}} sa loob ng 24 oras.',
    },
    declined: {
      title: 'Hindi natuloy ang bayad',
      message: 'Hindi ito na-process ng {{name}}.',
    },
    adviceTitle: 'Nakabayad na? Huwag magbayad ulit.',
    adviceMessage: 'Pagpasok nito, ang petsa ng pagbayad mo ang susundin.',
    startAgain: 'Subukan ulit magbayad',
  },
  receipt: {
    title: 'Resibo',
    documentTitle: 'Resibo ng bayad sa Gaan',
    titles: {
      paid: 'Pasok na ang bayad',
      closed: 'Bayad na ang loan!',
      cashIn: 'Pasok na ang cash-in',
    },
    amount: 'Halagang ibinayad',
    number: 'Resibo no.',
    paidAt: 'Petsa',
    method: 'Binayaran gamit',
    providerRef: 'Reference ng payment partner',
    amountDiffers:
      '{{amount}} ang inilagay mo, pero iba ang pumasok. Ang pumasok ang binilang namin.',
    share: 'I-share ang resibo',
    viewCertificate: 'Tingnan ang certificate',
  },
  list: {
    pendingTitle: 'Pending pa. Kung nakabayad na, huwag ulitin.',
    pending: 'Hanggang {{time}}',
    paid: 'Binayaran {{date}}',
    expired: 'Nag-expire · {{date}}',
    declined: 'Hindi natuloy · {{date}}',
    showMore: 'Tingnan ang iba pa',
    emptyTitle: 'Wala pang bayad',
    emptyMessage: 'Dito lalabas ang mga resibo mo.',
  },
};
