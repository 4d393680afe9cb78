import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  title: 'Chat',
  message: 'Message',
  send: 'I-send',
  today: 'Ngayong araw',
  typing: 'Nagta-type',
  loadOlder: 'Ipakita ang mga naunang message',
  deleteMessage: 'Burahin',
  offline: 'Mag-type ka lang. Ise-send namin ito kapag online ka na ulit.',
  storageFailed:
    'Hindi ito na-save. Magbawas ng laman ng phone at subukan ulit.',
  replyTime: {
    minutes: 'Sagot sa mga {{minutes}} min',
    hours: 'Sagot sa mga {{hours}} oras',
  },
  status: {
    waiting: 'Naghihintay ng signal',
    sending: 'Sine-send',
    sent: 'Na-send',
    read: 'Nabasa',
    failed: 'Hindi na-send. {{reason}}',
  },
  empty: {
    borrower: {
      title: 'Paano kami makakatulong?',
      message:
        'Magtanong tungkol sa bayad, loan o application mo. Totoong tao ang sasagot, at hinding-hindi hihingin ang PIN o code mo.',
    },
    agent: {
      title: 'Wala pang message',
      message: 'Mag-type sa ibaba para simulan ang chat sa borrower na ito.',
    },
  },
  photo: {
    label: 'Litrato',
    add: 'Maglagay ng litrato',
    open: 'Buksan ang litrato',
    remove: 'Tanggalin ang litrato',
    failed: 'Hindi mabuksan ang litrato. Pumili ng JPEG o PNG.',
  },
  attachment: {
    loan: 'Loan mo',
    payment: 'Bayad',
    hint: 'Naka-attach para sa agent',
    remove: 'Tanggalin ang attachment',
  },
};
