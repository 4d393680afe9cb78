export const profile = {
  title: 'Profile',
  newUser: 'Welcome to Gaan',
  version: 'Gaan {{version}}',
  chat: 'Chat with us',
  openSettings: 'Open Settings',
  details: {
    title: 'Personal details',
    phone: 'Mobile number',
    residence: 'Lives in',
    correction: 'Something wrong or out of date? Tell us.',
  },
  payout: {
    title: 'Payout accounts',
    purpose: 'Where we send your cash loans and wallet withdrawals.',
    institution: 'Bank or e-wallet',
    number: {
      bank: 'Account number',
      ewallet: 'Mobile number of the e-wallet',
    },
    ownAccount: 'The account must be in your name.',
    add: 'Add an account',
    save: 'Save account',
    pinMessage: 'Confirm that this account can receive your money.',
    added: 'Account added',
    loadFailed: "We couldn't load your accounts",
    remove: 'Remove',
    removeAccount: 'Remove {{account}}',
    removeTitle: 'Remove this account?',
    removeMessage:
      'Money already on its way will still arrive. You can add the account again with your PIN.',
  },
  notifications: {
    title: 'Notifications',
    push: 'On this phone',
    pushDetail: 'Due dates and updates',
    email: 'By email',
    noEmail: 'Add your email below',
    emailLabel: 'Email (optional)',
    emailHint: 'For reminders and updates about your account.',
    emailSaved: 'Saved',
  },
  security: {
    title: 'Security',
    biometricsMessage: "Your PIN will be kept in this phone's secure storage.",
    biometricsFailed: "That setting wasn't changed. Please try again.",
  },
  newPin: {
    choose: {
      title: 'Choose a 6-digit PIN',
      message:
        "You'll use it to confirm loans and payouts. Avoid your birthday.",
    },
    confirm: {
      title: 'Enter it again',
      message: 'Never share your PIN, not even with Gaan.',
    },
    mismatch: "Those didn't match. Start again.",
  },
  changePin: {
    title: 'Change PIN',
    currentTitle: 'Enter your current PIN',
    currentMessage: "Then you'll choose a new one.",
    done: 'PIN changed',
  },
  resetPin: {
    title: 'Reset PIN',
    facts: {
      proof: {
        title: 'Have your ID ready',
        detail:
          "We'll text you a code and ask for the ID number you applied with.",
      },
      devices: {
        title: 'Other phones are signed out',
        detail: 'Only this one stays signed in.',
      },
      hold: {
        title: 'Borrowing waits 24 hours',
        detail: 'So do withdrawals. You can still pay your loans.',
      },
    },
    idHint: 'You applied with your {{idName}}.',
    submit: 'Reset my PIN',
    doneTitle: 'Your new PIN is ready',
    doneMessage:
      'You can borrow and withdraw again on {{time}}. You can still pay your loans.',
  },
  appearance: {
    title: 'Language and theme',
    language: 'Language',
    languages: {
      en: 'English',
      fil: 'Filipino',
    },
    theme: 'Theme',
    themes: {
      dark: 'Dark',
      light: 'Light',
      system: 'Auto',
    },
  },
  privacy: {
    title: 'Your data',
    export: 'Download my data',
  },
  deletion: {
    title: 'Delete my data',
    preview: 'If you ask today',
    requested: 'Deletion requested',
    erasureDate: 'Your data will be erased on {{date}}.',
    waitsFor: {
      open_loans:
        'Your data will be deleted after your loans are closed and the 5-year record period ends.',
      pending_transfers:
        'A payment or payout is still on its way. The date is set once it ends.',
      wallet_balance:
        'Your wallet balance goes back to your payout account first. The date is set after that.',
    },
    facts: {
      borrowing: {
        title: 'New loans stop',
        detail: 'You can still view and pay what you owe.',
      },
      erased: {
        title: 'What we erase',
        detail: 'Your personal details, photos, payout accounts and chats.',
      },
      records: {
        title: 'Why it waits 5 years',
        detail:
          'The law makes us keep records that long after your last transaction.',
      },
      withdraw: {
        title: 'You can change your mind',
        detail: 'Cancel the request any time before the data is erased.',
      },
    },
    request: 'Request deletion',
    confirmTitle: 'Delete your data?',
    confirmMessage: 'New loans and Scan to Pay stop right away.',
    confirm: 'Yes, delete my data',
    withdraw: 'Cancel my request',
    withdrawn: 'Request cancelled',
  },
  legal: {
    title: 'About Gaan',
    terms: 'Terms',
    privacy: 'Privacy Notice',
  },
  lender: {
    title: 'Your lender',
    fields: {
      corporateName: 'Corporate name',
      secRegistrationNumber: 'SEC registration number',
      certificateOfAuthorityNumber: 'Certificate of Authority number',
      address: 'Address',
      supportEmail: 'Email',
    },
    advice:
      'Read the terms and the disclosure statement before you accept any loan.',
  },
  signOut: {
    title: 'Sign out of Gaan?',
    message:
      "What Gaan saved on this phone is removed, and reminders stop here. Your loans don't change.",
    action: 'Sign out',
    confirm: 'Yes, sign out',
  },
};
