import type { flexi as english } from '../en/flexi';

export const flexi: typeof english = {
  title: 'Flexi',
  kinds: {
    move_date: 'I-move ang due',
    change_amount: 'Babaan ang hulog',
  },
  slider: {
    move_date: 'Dagdag na araw',
    change_amount: 'Tagal ng hulugan',
  },
  days_one: '{{count}} araw',
  days_other: '{{count}} araw',
  months: '{{termMonths}} buwan',
  later: 'Dagdag na {{length}}',
  inAll: '{{length}} lahat',
  now: 'Sa ngayon',
  withFlexi: 'Sa Flexi',
  paymentsLeft_one: '{{count}} hulog pa',
  paymentsLeft_other: '{{count}} hulog pa',
  fee: 'Flexi fee',
  addedInterest: 'Dagdag na interes',
  newBalance: 'Natitirang babayaran',
  lastPayment: 'Huling hulog',
  newSchedule: 'Bagong schedule',
  added: 'Bago',
  was: 'Dati: {{value}}',
  nextAvailable: 'Sa {{date}} ka na ulit makaka-Flexi dito.',
  confirm: 'I-confirm ang plan',
  unavailable: 'Hindi pa puwede ang Flexi',
  backToLoan: 'Bumalik sa loan',
  noOption: {
    title: 'Hindi puwede sa loan na ito',
    move_date:
      'May isa pang hulog sa parehong araw. Subukang babaan na lang ang hulog.',
    change_amount:
      'Hindi ito puwede sa credit bill, sa loan na 24 buwan na, o kung maliit na lang ang natitira. Subukang i-move na lang ang due date.',
  },
  done: {
    title: 'Okay na ang plan mo',
    message: 'Susunod na hulog, due sa {{date}}',
    seeSchedule: 'Tingnan ang schedule',
  },
  history: {
    title: 'Mga dating Flexi',
    moved: 'Na-move ang {{oldDate}} sa {{newDate}}',
    extended: 'Ginawang {{newTerm}} buwan mula {{oldTerm}}',
    detail: '{{date}} · {{fee}}\u00a0fee',
  },
};
