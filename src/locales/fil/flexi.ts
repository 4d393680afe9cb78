import type { flexi as english } from '../en/flexi';

export const flexi: typeof english = {
  title: 'Flexi',
  kinds: {
    move_date: 'Iusog ang due',
    change_amount: 'Babaan ang hulog',
  },
  slider: {
    move_date: 'Ilang araw iuusog',
    change_amount: 'Bagong tagal ng hulugan',
  },
  days_one: '{{count}} araw',
  days_other: '{{count}} araw',
  months: '{{termMonths}} buwan',
  later: 'Usog nang {{length}}',
  inAll: '{{length}} lahat',
  now: 'Ngayon',
  withFlexi: 'Sa Flexi',
  paymentsLeft_one: '{{count}} hulog pa',
  paymentsLeft_other: '{{count}} hulog pa',
  fee: 'Flexi fee',
  addedInterest: 'Dagdag na interes',
  newBalance: 'Babayaran kung mag-Flexi',
  lastPayment: 'Huling hulog',
  newSchedule: 'Bagong schedule',
  added: 'Bago',
  was: 'Dating {{value}}',
  nextAvailable:
    'Pagkatapos nito, sa {{date}} na ulit puwedeng i-Flexi ang loan na ito.',
  confirm: 'Kumpirmahin ang bagong plano',
  unavailable: 'Hindi muna magagamit ang Flexi',
  backToLoan: 'Bumalik sa loan',
  noOption: {
    title: 'Hindi puwede sa loan na ito',
    move_date:
      'May isa pang hulog sa parehong araw. Subukang babaan na lang ang hulog.',
    change_amount:
      'Hindi na mapapahaba ang credit bill, 24-buwang loan o napakaliit na balanse. Subukang ilipat na lang ang due date.',
  },
  done: {
    title: 'Ayos na ang bagong plano mo',
    message: '{{amount}} ang susunod mong bayad, due sa {{date}}.',
    seeSchedule: 'Tingnan ang schedule',
  },
  history: {
    title: 'Mga naunang pagbabago',
    moved: 'Inilipat ang {{oldDate}} sa {{newDate}}',
    extended: 'Ginawang {{newTerm}} buwan mula {{oldTerm}}',
    detail: '{{date}} · {{fee}} na fee',
  },
};
