import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Profile',
  newUser: 'Welcome sa Gaan',
  version: 'Gaan {{version}}',
  chat: 'Mag-chat sa amin',
  openSettings: 'Buksan ang Settings',
  details: {
    title: 'Personal na detalye',
    phone: 'Mobile number',
    residence: 'Tirahan',
    correction: 'May mali o nagbago ba? Sabihin sa amin.',
  },
  payout: {
    title: 'Mga payout account',
    purpose:
      'Dito namin ipinapadala ang cash loan at ang wini-withdraw mo sa wallet.',
    institution: 'Bank o e-wallet',
    number: {
      bank: 'Account number',
      ewallet: 'Mobile number ng e-wallet',
    },
    ownAccount: 'Dapat nakapangalan sa iyo ang account.',
    add: 'Magdagdag ng account',
    save: 'I-save ang account',
    pinMessage:
      'Kumpirmahing puwedeng tumanggap ng pera mo ang account na ito.',
    added: 'Naidagdag ang account',
    loadFailed: 'Hindi ma-load ang mga account mo',
    remove: 'Tanggalin',
    removeAccount: 'Tanggalin ang {{account}}',
    removeMessage:
      'Darating pa rin ang perang naipadala na. Puwede mo itong idagdag ulit gamit ang PIN.',
  },
  notifications: {
    title: 'Notification at email',
    push: 'Sa phone na ito',
    pushDetail: 'Due date, bayad, at sagot sa chat',
    email: 'Sa email',
    noEmail: 'Ilagay ang email mo sa ibaba',
    emailLabel: 'Email (optional)',
    emailHint: 'Para sa mga paalala at update tungkol sa account mo.',
    emailSaved: 'Na-save na',
  },
  security: {
    title: 'Seguridad',
    biometricsMessage: 'Itatabi ang PIN mo sa secure storage ng phone na ito.',
    biometricsFailed: 'Hindi nabago ang setting. Subukan ulit.',
  },
  newPin: {
    choose: {
      title: 'Pumili ng 6-digit na PIN',
      message:
        'Gagamitin mo ito sa pagkumpirma ng loan at payout. Iwasan ang birthday mo.',
    },
    confirm: {
      title: 'Ilagay ulit',
      message: 'Huwag ibigay ang PIN mo kahit kanino, kahit sa Gaan.',
    },
    mismatch: 'Hindi magkapareho. Magsimula ulit.',
  },
  changePin: {
    title: 'Palitan ang PIN',
    currentTitle: 'Ilagay ang kasalukuyang PIN mo',
    currentMessage: 'Pagkatapos, pipili ka ng bago.',
    done: 'Napalitan na ang PIN',
  },
  resetPin: {
    title: 'Nakalimutan ang PIN',
    facts: {
      proof: {
        title: 'Ihanda ang ID mo',
        detail:
          'Ite-text ka namin ng code at hihingin ang ID number na ginamit mo sa pag-apply.',
      },
      devices: {
        title: 'Masa-sign out ang ibang phone',
        detail: 'Ito lang ang mananatiling naka-sign in.',
      },
      hold: {
        title: '24 oras munang walang hiram',
        detail: 'Pati pag-withdraw. Makakabayad ka pa rin ng loan.',
      },
    },
    idHint: '{{idName}} ang ginamit mo sa pag-apply.',
    submit: 'I-reset ang PIN ko',
    doneTitle: 'Handa na ang bago mong PIN',
    doneMessage:
      'Makakahiram at makaka-withdraw ka ulit sa {{time}}. Tuloy pa rin ang pagbabayad.',
  },
  appearance: {
    title: 'Wika at itsura',
    language: 'Wika',
    languages: {
      en: 'English',
      fil: 'Filipino',
    },
    theme: 'Tema',
    themes: {
      dark: 'Dark',
      light: 'Light',
      system: 'Auto',
    },
  },
  privacy: {
    title: 'Ang data mo',
    export: 'Kumuha ng kopya ng data ko',
  },
  deletion: {
    title: 'Burahin ang data ko',
    preview: 'Kung hihilingin mo ngayon',
    requested: 'Hiniling nang burahin',
    erasureDate: 'Buburahin ang data mo sa {{date}}.',
    waitsFor: {
      open_loans:
        'Buburahin ang data mo kapag sarado na ang mga loan mo at tapos na ang 5 taong pagtatabi ng rekord.',
      pending_transfers:
        'May bayad o payout pang hindi tapos. Itatakda ang petsa pagkatapos nito.',
      wallet_balance:
        'Ibabalik muna sa payout account mo ang laman ng wallet. Itatakda ang petsa pagkatapos nito.',
    },
    facts: {
      borrowing: {
        title: 'Hihinto ang bagong loan',
        detail: 'Makikita at mababayaran mo pa rin ang utang mo.',
      },
      erased: {
        title: 'Ang buburahin namin',
        detail: 'Ang personal mong detalye, litrato, payout account, at chat.',
      },
      records: {
        title: 'Bakit 5 taon pa',
        detail:
          'Ganoon katagal ipinatatabi ng batas ang rekord mula sa huli mong transaksyon.',
      },
      withdraw: {
        title: 'Puwede kang magbago ng isip',
        detail: 'Bawiin ang request kahit kailan bago mabura ang data.',
      },
    },
    request: 'Hilinging burahin',
    confirmTitle: 'Burahin ang data mo?',
    confirmMessage: 'Hihinto agad ang bagong loan at Scan to Pay.',
    confirm: 'Oo, burahin ang data ko',
    withdraw: 'Bawiin ang request ko',
    withdrawn: 'Nabawi na ang request',
  },
  legal: {
    title: 'Tungkol sa Gaan',
    terms: 'Mga Tuntunin',
    privacy: 'Privacy Notice',
  },
  lender: {
    title: 'Ang nagpapahiram',
    fields: {
      corporateName: 'Pangalan ng kumpanya',
      secRegistrationNumber: 'SEC registration number',
      certificateOfAuthorityNumber: 'Certificate of Authority number',
      address: 'Address',
      supportEmail: 'Email',
    },
    advice:
      'Basahin ang mga tuntunin at ang disclosure statement bago tumanggap ng anumang loan.',
  },
  signOut: {
    title: 'Mag-sign out sa Gaan?',
    message:
      'Mabubura ang naka-save ng Gaan sa phone na ito at hihinto rito ang mga paalala. Hindi magbabago ang mga loan mo.',
    action: 'Mag-sign out',
    confirm: 'Oo, mag-sign out',
  },
};
