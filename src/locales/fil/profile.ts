import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Profile',
  newUser: 'Welcome sa Gaan',
  version: 'Gaan {{version}}',
  chat: 'Mag-chat sa amin',
  openSettings: 'Buksan ang Settings',
  details: {
    title: 'Mga detalye mo',
    phone: 'Mobile number',
    residence: 'Tirahan',
    correction: 'May mali o nagbago ba? Sabihin sa amin.',
  },
  payout: {
    title: 'Mga payout account',
    purpose: 'Dito papasok ang cash loan at withdrawal mo.',
    institution: 'Bank o e-wallet',
    number: {
      bank: 'Account number',
      ewallet: 'Mobile number ng e-wallet',
    },
    ownAccount: 'Dapat nakapangalan sa iyo ang account.',
    add: 'Mag-add ng account',
    save: 'I-save ang account',
    pinMessage: 'I-confirm na puwedeng ipadala rito ang pera mo.',
    added: 'Na-add na ang account',
    loadFailed: 'Hindi ma-load ang mga account mo',
    remove: 'Tanggalin',
    removeAccount: 'Tanggalin ang {{account}}',
    removeTitle: 'Tanggalin ang account?',
    removeMessage:
      'Darating pa rin ang perang naipadala na. Puwede mong i-add ulit ang account gamit ang PIN mo.',
  },
  notifications: {
    title: 'Notifications',
    push: 'Sa phone na ito',
    pushDetail: 'Mga due date at update',
    email: 'Sa email',
    noEmail: 'Ilagay ang email mo sa ibaba',
    emailLabel: 'Email (optional)',
    emailHint: 'Para sa mga paalala at update tungkol sa account mo.',
    emailSaved: 'Na-save na',
  },
  security: {
    title: 'Security',
    biometricsMessage: 'Itatabi ang PIN mo sa secure storage ng phone na ito.',
    biometricsFailed: 'Hindi nabago ang setting. Subukan ulit.',
  },
  newPin: {
    choose: {
      title: 'Pumili ng 6-digit na PIN',
      message:
        'Pang-confirm ito ng loan at withdrawal. Huwag gamitin ang birthday mo.',
    },
    confirm: {
      title: 'Ilagay ulit',
      message: 'Huwag ibigay ang PIN mo kahit kanino, kahit sa Gaan.',
    },
    mismatch: 'Hindi magkapareho. Ulitin mo.',
  },
  changePin: {
    title: 'Palitan ang PIN',
    currentTitle: 'Ilagay ang PIN mo',
    currentMessage: 'Pagkatapos, pipili ka ng bago.',
    done: 'Napalitan na ang PIN',
  },
  resetPin: {
    title: 'I-reset ang PIN',
    facts: {
      proof: {
        title: 'Ihanda ang ID mo',
        detail:
          'Magte-text kami ng code at hihingin ang ID number na nasa application mo.',
      },
      devices: {
        title: 'Masa-sign out ang ibang phone',
        detail: 'Dito ka na lang naka-sign in.',
      },
      hold: {
        title: '24 oras bago makahiram',
        detail: 'Ganoon din sa withdrawal. Makakabayad ka pa rin ng loan.',
      },
    },
    idHint: '{{idName}} ang ginamit mo noon.',
    submit: 'I-reset ang PIN ko',
    doneTitle: 'Okay na ang bagong PIN',
    doneMessage:
      'Makakahiram at makaka-withdraw ka ulit sa {{time}}. Makakabayad ka pa rin ng loan.',
  },
  appearance: {
    title: 'Wika at theme',
    language: 'Wika',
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
    title: 'Ang data mo',
    export: 'I-download ang data',
  },
  deletion: {
    title: 'Burahin ang data ko',
    preview: 'Kung ngayon mo ipabubura',
    requested: 'Na-request na ang pagbura',
    erasureDate: 'Buburahin ang data mo sa {{date}}.',
    waitsFor: {
      open_loans:
        'Buburahin ang data mo kapag tapos na ang mga loan mo at ang 5 taong pagtatabi ng record.',
      pending_transfers:
        'May bayad o payout pang hindi tapos. Malalaman ang petsa pagkatapos nito.',
      wallet_balance:
        'Ibabalik muna sa payout account mo ang laman ng wallet. Malalaman ang petsa pagkatapos nito.',
    },
    facts: {
      borrowing: {
        title: 'Wala nang bagong loan',
        detail: 'Makikita at mababayaran mo pa rin ang utang mo.',
      },
      erased: {
        title: 'Ang buburahin namin',
        detail: 'Ang personal mong detalye, litrato, payout account, at chat.',
      },
      records: {
        title: 'Bakit 5 taon pa',
        detail:
          'Ayon sa batas, 5 taon naming itatabi ang record mula sa huli mong transaction.',
      },
      withdraw: {
        title: 'Puwede kang magbago ng isip',
        detail: 'Bawiin ang request kahit kailan bago mabura ang data.',
      },
    },
    request: 'Ipabura ang data ko',
    confirmTitle: 'Burahin ang data mo?',
    confirmMessage: 'Simula ngayon, wala nang bagong loan at Scan to Pay.',
    confirm: 'Oo, burahin ang data ko',
    withdraw: 'Bawiin ang request',
    withdrawn: 'Nabawi na ang request',
  },
  legal: {
    title: 'Tungkol sa Gaan',
    terms: 'Terms',
    privacy: 'Privacy Notice',
  },
  lender: {
    title: 'Ang lender mo',
    fields: {
      corporateName: 'Pangalan ng kumpanya',
      secRegistrationNumber: 'SEC registration number',
      certificateOfAuthorityNumber: 'Certificate of Authority number',
      address: 'Address',
      supportEmail: 'Email',
    },
    advice:
      'Basahin muna ang terms at disclosure statement bago tanggapin ang loan.',
  },
  signOut: {
    title: 'Mag-sign out sa Gaan?',
    message:
      'Mabubura ang data ng Gaan sa phone na ito at wala nang paalala rito. Tuloy pa rin ang mga loan mo.',
    action: 'Mag-sign out',
    confirm: 'Oo, mag-sign out',
  },
};
