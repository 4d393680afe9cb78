import type { app as english } from '../en/app';

export const app: typeof english = {
  tabs: {
    home: 'Home',
    shop: 'Shop',
    loans: 'Mga loan',
    chat: 'Chat',
    chatUnread: 'Chat, {{unreadCount}} ang hindi pa nababasa',
  },
  recovery: {
    title: 'Nagkaproblema ang screen',
    message: 'Hindi apektado ang mga loan at pera mo.',
  },
  pendingRequest: {
    title: 'Natuloy ang huli mong request',
    message:
      'Naputol ang koneksyon bago namin naipakita ang resulta. Tingnan ang mga loan at wallet mo; hindi na ito kailangang ulitin.',
  },
  errorWithRetryTime:
    '{{message}} Puwede mong subukan ulit pagkalipas ng {{time}}.',
  biometricPrompt: 'I-confirm na ikaw ito',
  photoRetry: 'Hindi nag-load ang litrato. I-tap para subukan ulit.',
};
