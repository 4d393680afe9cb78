export const inbox = {
  title: 'Inbox',
  unread: 'New',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'Nothing here yet',
    message: 'Reminders and updates on your payments will be kept here.',
    action: 'Go back',
  },
  permission: {
    title: 'Never miss a due date',
    purpose: 'Allow notifications for reminders and account updates. No ads.',
    blocked: "Notifications for Gaan are off in your phone's settings.",
    allow: 'Turn on',
    openSettings: 'Open Settings',
  },
};
