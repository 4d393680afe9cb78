export const chat = {
  title: 'Chat',
  message: 'Message',
  send: 'Send',
  today: 'Today',
  typing: 'Typing',
  loadOlder: 'Load earlier messages',
  deleteMessage: 'Delete',
  offline: "Keep writing. We'll send it when you're back online.",
  storageFailed: "We couldn't save that. Free up some space and try again.",
  replyTime: {
    minutes: 'Usually replies in {{minutes}} min',
    hours: 'Usually replies in {{hours}} hr',
  },
  status: {
    waiting: 'Waiting for a connection',
    sending: 'Sending',
    sent: 'Sent',
    read: 'Read',
    failed: 'Not sent. {{reason}}',
  },
  empty: {
    borrower: {
      title: 'How can we help?',
      message:
        'Ask about a payment, a loan or your application. A real person will answer, and will never ask for your PIN or code.',
    },
    agent: {
      title: 'No messages yet',
      message: 'Write below to start a chat with this borrower.',
    },
  },
  photo: {
    label: 'Photo',
    add: 'Add a photo',
    open: 'Open photo',
    remove: 'Remove photo',
    failed: "We couldn't open that photo. Choose a JPEG or PNG.",
  },
  attachment: {
    loan: 'Your loan',
    payment: 'Payment',
    hint: 'Attached for the agent',
    remove: 'Remove attachment',
  },
};
