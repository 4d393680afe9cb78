import type { payment as english } from '../en/payment';

export const payment: typeof english = {
  title: 'Bayad',
  autoPay: 'Auto-pay',
  askInChat: 'Magtanong tungkol sa bayad na ito',
  pay: {
    title: 'Magbayad',
    submit: 'Bayaran ang {{amount}}',
    amountLabel: 'Halagang babayaran',
    dueOn: '{{title}} · due sa {{date}}',
    overdueSince: '{{title}} · due noong {{date}}',
    modes: {
      due: 'Halagang due',
      payoff: 'Bayaran lahat',
      other: 'Ibang halaga',
    },
    cashbackHint: 'Magbayad hanggang {{date}} at may {{amount}} kang cashback',
    previewFailed: 'Hindi namin maipakita kung saan mapupunta ang bayad',
    outcomeUnknown:
      'Hindi namin makumpirma ang bayad. Ligtas pindutin ulit ang Bayaran: hindi ito madodoble.',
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
    closesLoan: 'Mababayaran nito ang lahat ng natitira',
    noPenalty: 'Walang penalty sa maagang pagbabayad.',
    coolingOff:
      'Hanggang {{date}} lang ang cooling-off na presyong ito. Wala itong cashback o streak.',
    partSavesNothing:
      'Walang matitipid na interes kung bahagi lang ang ia-advance.',
    offer: 'Bayaran ang buong {{amount}} ngayon para makatipid ng {{savings}}.',
  },
  groups: {
    wallet: 'Gaan wallet',
    ewallet: 'E-wallet',
    bank: 'Online banking',
    counter: 'Sa counter',
    qr: 'QR Ph',
  },
  groupHints: {
    ewallet: 'GCash, Maya at iba pa',
    bank: 'BDO, BPI at iba pa',
    counter: '7-Eleven, Bayad at iba pa',
    qr: 'I-scan sa kahit anong bank app',
  },
  postingTime: {
    instant: 'Pasok agad',
    minutes: 'Ilang minuto',
    three_banking_days: 'Hanggang 3 banking days',
  },
  methods: {
    title: 'Mga paraan ng pagbabayad',
    choose: 'Pumili kung paano magbabayad',
    search: 'Maghanap ng paraan',
    noMatchTitle: 'Walang nahanap',
    noMatchMessage:
      'I-check ang spelling, o gamitin ang QR Ph. Gumagana ito sa kahit anong bank o e-wallet app.',
    lastUsed: '{{name}} (huling ginamit)',
    range: '{{min}} hanggang {{max}}',
    from: 'Mula {{min}}',
    upTo: 'Hanggang {{max}}',
    walletShort: 'Kulang ng {{amount}} ang wallet mo. Pumili ng ibang paraan.',
    belowMinimum: '{{amount}} pataas ang tinatanggap ng {{name}}.',
    aboveMaximum: 'Hanggang {{amount}} lang kada bayad sa {{name}}.',
  },
  breakdown: {
    previewTitle: 'Saan mapupunta ang bayad',
    receiptTitle: 'Saan ito napunta',
    installment: 'Hulog sa {{date}}',
    partOfInstallment: 'Bahagi ng {{date}}',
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
      instant: 'Lalabas dito ang resibo mo pagkabayad mo.',
      minutes:
        'Papasok ito sa loob ng ilang minuto, o kinabukasan sa ilang branch. Ang oras ng pagbayad mo ang susundin namin.',
      three_banking_days:
        'Puwedeng umabot nang 3 banking days bago pumasok. Ang oras ng pagbayad mo ang susundin namin.',
    },
  },
  link: {
    open: 'Buksan ang {{name}}',
    openFailed: 'Hindi mabuksan ang {{name}}. Pakisubukan ulit.',
    steps: {
      first: 'Buksan ang {{name}} gamit ang button sa ibaba.',
      second: 'Mag-log in at kumpirmahin ang {{amount}} para sa Gaan.',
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
      third: 'Kumpirmahin ang {{amount}} para sa Gaan.',
    },
  },
  alreadyPaid: {
    action: 'Nakabayad na ako',
    notReceived:
      'Hindi pa ito dumarating sa amin. Huwag magbayad ulit: ang oras ng pagbayad mo ang susundin namin.',
  },
  failure: {
    expired: {
      title: 'Nag-expire ang bayad na ito',
      message: 'Walang dumating mula sa {{name}} sa loob ng 24 oras.',
    },
    declined: {
      title: 'Hindi natuloy ang bayad',
      message: 'Hindi ito nakumpleto ng {{name}}.',
    },
    adviceTitle: 'Nakabayad na? Huwag magbayad ulit.',
    adviceMessage:
      'Pagdating nito sa amin, ang oras ng pagbayad mo ang susundin namin.',
    startAgain: 'Gumawa ng bagong bayad',
  },
  receipt: {
    title: 'Resibo',
    documentTitle: 'Resibo ng bayad sa Gaan',
    titles: {
      paid: 'Natanggap ang bayad',
      closed: 'Bayad na lahat!',
      cashIn: 'Pumasok ang cash-in',
    },
    amount: 'Halagang ibinayad',
    number: 'Resibo no.',
    paidAt: 'Petsa',
    method: 'Ginamit',
    providerRef: 'Reference ng payment partner',
    amountDiffers:
      '{{amount}} ang orihinal na halaga nito. Ipinasok namin ang eksaktong dumating.',
    share: 'I-share ang resibo',
    viewCertificate: 'Tingnan ang certificate',
  },
  list: {
    pendingTitle: 'Hinihintay pa ang mga ito. Kung nakabayad na, huwag ulitin.',
    pending: 'Hanggang {{time}}',
    paid: 'Binayaran {{date}}',
    expired: 'Nag-expire · {{date}}',
    declined: 'Hindi natuloy · {{date}}',
    showMore: 'Ipakita pa',
    emptyTitle: 'Wala pang bayad',
    emptyMessage: 'Lalabas dito ang bawat bayad at ang resibo nito.',
  },
};
