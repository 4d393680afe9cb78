export const app = {
  tabs: {
    home: 'Home',
    shop: 'Shop',
    loans: 'Loans',
    chat: 'Chat',
    chatUnread: 'Chat, {{unreadCount}} unread',
  },
  recovery: {
    title: 'This screen stopped working',
    message: 'Your loans and your money are not affected.',
  },
  pendingRequest: {
    title: 'Your last request went through',
    message:
      'The connection dropped before we could show you the result. Check your loans and wallet; there is no need to send it again.',
  },
  errorWithRetryTime: '{{message}} You can try again after {{time}}.',
  biometricPrompt: 'Confirm it is you',
  photoRetry: 'The photo did not load. Tap to try again.',
};
