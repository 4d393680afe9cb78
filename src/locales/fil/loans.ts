import type { loans as english } from '../en/loans';

export const loans: typeof english = {
  pay: 'Bayaran: {{amount}}',
  leftToPay: 'Natitirang babayaran',
  totalPaid: 'Kabuuang naibayad',
  paidCount: 'Bayad: {{paidCount}} sa {{termMonths}}',
  availableAgain: '{{reason}}. Puwede na simula {{date}}.',
  names: {
    bill: 'Credit bill ng {{month}}',
    cash: 'Cash loan',
    purchase: 'Binili sa tindahan',
  },
  due: {
    today: 'Due ngayon',
    tomorrow: 'Due bukas',
    inDays: '{{dayCount}} araw pa',
    overdue_one: '{{count}} araw overdue',
    overdue_other: '{{count}} araw overdue',
  },
  stages: {
    awaitingHandover: 'Kukunin pa',
    sending: 'Ipinapadala',
    openBill: 'Open pa',
    closed: 'Bayad na',
    cancelled: 'Na-cancel',
  },
  list: {
    active: 'Active',
    closed: 'Tapos na',
    next: 'Susunod: {{date}}',
    wasDue: 'Due noong {{date}}',
    nextUp: 'Susunod: {{title}}',
    noInterest: 'Walang interes',
    payOffline: 'Magbayad kapag online na',
    noActive: 'Walang active na loan',
    noActiveHint: 'Dito lalabas ang mga hulugan, cash loan at Scan to Pay mo.',
    browse: 'Mag-shop',
    noClosed: 'Wala pang tapos na loan',
    noClosedHint:
      'Dito mapupunta ang mga nabayaran mo na, kasama ang certificate.',
    seeActive: 'Tingnan ang active',
  },
  detail: {
    title: 'Loan',
    askInChat: 'Magtanong tungkol sa loan na ito',
    disclosure: 'Disclosure statement',
    monthlyRate: '{{rate}} kada buwan',
    schedule: 'Schedule',
    payments: 'Mga bayad',
    seePurchases: 'Mga binili mo',
    showCode: 'Ipakita ang purchase code',
    trackCash: 'Tingnan ang padala',
    getCertificate: 'Kunin ang certificate',
    backToLoans: 'Bumalik sa mga loan',
  },
  notices: {
    awaitingHandover: {
      title: 'Kunin na ang item',
      message:
        "Ibigay sa tindahan ang purchase code mo. Wala kang babayaran sa amin hangga't wala pa ang item.",
    },
    sending: {
      title: 'Papunta na ang cash mo',
      message: 'Magsisimula lang ang hulog kapag naipadala na ito.',
    },
    openBill: {
      title: 'Open pa ang bill',
      message:
        'Madadagdag dito ang mga bibilhin mo hanggang katapusan. Puwedeng magbayad kahit kailan.',
    },
    overdue: {
      title: 'Magbayad ng {{amount}} para makahabol',
      message:
        'Walang late fee, at puwede ang paunti-unti. Kung gipit ka, mag-chat lang sa amin.',
    },
    closed: {
      title: 'Bayad na lahat',
      message: 'Wala ka nang utang dito. Ang galing!',
    },
    cancelled: {
      title: 'Na-cancel ang loan na ito',
      message: 'Wala kang babayaran dito, at hindi na ito bawas sa limit mo.',
    },
  },
  payoff: {
    title: 'Bayaran lahat',
    titleWithSavings: 'Bayaran lahat, tipid ng\u00a0{{savings}}',
    today: '{{amount}} ngayon, walang\u00a0penalty',
    coolingOff: '{{amount}} ngayon. Hanggang {{date}} lang ang presyong ito.',
  },
  installment: {
    paidOn: 'Bayad {{date}}',
    cashback: '{{amount}}\u00a0cashback',
    partPaid: '{{amount}} ang naibayad na',
  },
  terms: {
    title: 'Mga detalye',
    principal: {
      installment: 'Presyo ng item',
      cash: 'Halaga ng loan',
      credit: 'Mga binili',
    },
    downPayment: 'Down payment',
    processingFee: 'Processing fee',
    monthlyRate: 'Interes kada buwan',
    paidSoFar: 'Naibayad na',
    startDate: 'Nagsimula noong',
  },
  certificate: {
    title: 'Certificate',
    heading: 'Patunay na bayad na lahat',
    statement:
      'Patunay ito mula sa {{lenderName}} na nabayaran na lahat ni {{borrowerName}} ang loan na ito, at wala na siyang utang dito.',
    loan: 'Loan',
    paidOffDate: 'Natapos noong',
    number: 'Loan number\n{{loanId}}',
    lender:
      '{{corporateName}}, {{address}} · SEC Registration No. {{secRegistrationNumber}} · Certificate of Authority No. {{certificateOfAuthorityNumber}}',
  },
};
