import type { inbox as english } from '../en/inbox';

export const inbox: typeof english = {
  title: 'Inbox',
  unread: 'Bago',
  markAllRead: 'Nabasa ko na lahat',
  empty: {
    title: 'Wala pang laman',
    message: 'Dito makikita ang mga paalala at update sa mga bayad mo.',
    action: 'Bumalik',
  },
  permission: {
    title: 'Para iwas late',
    purpose:
      'I-on ang notifications para sa paalala at account updates. Walang ads.',
    blocked: 'Naka-off ang notifications ng Gaan sa settings ng phone mo.',
    allow: 'I-on',
    openSettings: 'Buksan ang Settings',
  },
};
