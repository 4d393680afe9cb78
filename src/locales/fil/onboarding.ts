import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'Kunin ang limit mo',
  progress: 'Step {{current}} sa {{total}}',
  personal: {
    title: 'Tungkol sa iyo',
    message: 'Mga 3 minuto lang ito. Maghanda ng isang valid ID.',
    fullName: 'Buong pangalan',
    fullNameHint: 'Gaya ng nasa ID mo. Unahin ang first name.',
    birthDate: 'Birthday',
    citizenship: 'Citizenship',
  },
  citizenships: {
    filipino: 'Filipino',
    other: 'Hindi Filipino',
  },
  address: {
    title: 'Saan ka nakatira?',
    message: 'Ang tirahan mo ngayon, kahit iba ang nasa ID.',
    province: 'Probinsya',
    locality: 'City o bayan',
    abroad: 'Sa labas ng Pilipinas',
  },
  income: {
    title: 'Ang kita mo',
    message: 'Dito namin ibabase ang limit na kaya mong bayaran.',
    source: 'Saan galing ang kita',
    amount: 'Kita kada buwan',
    amountHint: 'Ang naiuuwi mo sa karaniwang buwan.',
    sources: {
      employed: {
        name: 'Empleyado',
        employer: 'Employer',
      },
      self_employed: {
        name: 'Self-employed',
        employer: 'Negosyo o trabaho',
      },
      other: {
        name: 'Iba pa',
        employer: 'Saan galing, gaya ng padala o pension',
      },
    },
  },
  id: {
    title: 'Ang ID mo',
    message: 'Piliin ang hawak mo ngayon. Kukunan mo ito ng litrato.',
    type: 'Anong ID',
    number: 'ID number',
    encrypted:
      'Naka-encrypt ang ID number mo. Kakailanganin mo ito kapag nakalimutan mo ang PIN.',
  },
  idTypes: {
    philsys: {
      name: 'National ID (PhilSys)',
      hint: 'Ang 16-digit na card number sa harap.',
    },
    drivers_license: {
      name: "Driver's license",
      hint: 'Isang letra at 10 digit, gaya ng N01-23-456789.',
    },
    passport: {
      name: 'Passport',
      hint: 'Gaya ng P1234567A o EC1234567.',
    },
    umid: {
      name: 'UMID',
      hint: 'Ang 12-digit na CRN.',
    },
    sss: {
      name: 'SSS ID',
      hint: '10 digit, gaya ng 34-1234567-8.',
    },
    prc: {
      name: 'PRC ID',
      hint: 'Gaya ng nakasulat sa ID.',
    },
    postal: {
      name: 'Postal ID',
      hint: 'Gaya ng nakasulat sa ID.',
    },
    voters: {
      name: "Voter's ID",
      hint: 'Gaya ng nakasulat sa ID.',
    },
  },
  idPhoto: {
    title: 'Litrato ng ID mo',
    message: 'Ang harap lang, sa loob ng frame.',
    tip: 'Ilapag ito, iwasan ang silaw, at siguraduhing nababasa lahat.',
  },
  selfie: {
    title: 'Mag-selfie',
    message: 'Ikaw lang. Itapat ang mukha sa bilog.',
    tip: 'Humarap sa ilaw. Walang sumbrero, mask, o shades.',
    needsReview:
      'Hindi pa rin malinaw ang mukha mo. Ulitin ito, o magpatuloy at may taong titingin dito.',
  },
  camera: {
    allow: 'I-allow ang camera',
    notice:
      'Gagamitin ang camera para kunan ang ID at mukha mo, para lang masigurong ikaw ito. Private ang mga litrato.',
    refused: 'Kailangan ang camera para magpatuloy',
    unavailable:
      'Walang makitang camera sa phone na ito. Mag-sign in sa ibang phone para mag-apply.',
    failed:
      'Hindi gumana ang camera. Isara ang ibang app na gumagamit nito, at subukan ulit.',
    capture: 'Kunan ng litrato',
    retake: 'Ulitin',
    use: 'Gamitin ito',
    preview: 'Ang kinuha mong litrato',
    saved: 'Nasa amin na ang litratong ito.',
  },
  location: {
    title: 'Nasaan ka ngayon?',
    message: 'Optional ito. Proteksyon para walang gumamit ng pangalan mo.',
    notice:
      'Isang beses lang namin kukunin ang approximate location mo, para makitang nasa Pilipinas ka. Hindi ka namin ita-track.',
    share: 'I-share ang location',
    skip: 'I-skip muna',
    refused: 'Naka-off ang location',
    noFix: 'Hindi namin makita ang location mo',
    fallback:
      'Puwede mo itong i-skip. Ang pinili mong probinsya ang gagamitin namin.',
  },
  payout: {
    title: 'Saan namin ipapadala ang cash?',
    message: 'Dito mapupunta ang cash loan at ang wini-withdraw mo sa wallet.',
  },
  review: {
    title: 'Tama ba lahat?',
    message: 'I-tap ang gusto mong baguhin.',
    income: '{{amount}} kada buwan',
    confirm: 'Tama, gumawa ng PIN',
    incomplete: 'Punan muna ang kulang.',
    noLocation:
      'Hindi na-share ang location. Ang pinili mong probinsya ang gagamitin namin.',
    consent:
      'Kapag tumuloy ka, sinasabi mong totoo ang mga ito at pumapayag kang gamitin namin para sa limit mo. Libre ang pag-apply.',
  },
  submit: {
    title: 'Chine-check ang application',
    message: 'Ilang segundo lang ito.',
    failed: 'Hindi natapos ang application',
    fix: 'Ayusin',
    retry: 'Ipadala ulit',
  },
  result: {
    title: 'Application mo',
    start: 'Gamitin na ang Gaan',
    reapply: 'Mag-apply ulit',
    approved: {
      title: 'Approved ka na',
      message:
        "Ito ang limit mo para sa hulugan, cash, at Scan to Pay. Wala kang babayaran hangga't hindi mo ginagamit.",
      explain: 'Ano ang limit?',
    },
    review: {
      title: 'Nire-review pa',
      message:
        'Tinitingnan ito ng isa sa team namin. Wala ka nang kailangang gawin.',
      sent: 'Naipadala ang application',
      checking: 'Bakit kailangang i-review',
      decision: 'Dito lalabas ang desisyon',
    },
    rejected: {
      title: 'Hindi pa qualified',
      message:
        'Hindi ka pa namin mabibigyan ng limit. Kung may maling detalye, itama ito at mag-apply ulit.',
      note: 'Mula sa team namin',
    },
  },
  reasons: {
    not_filipino: 'Para lang sa mga Filipino citizen ang Gaan.',
    under_age: 'Dapat 18 years old ka pataas.',
    resides_abroad: 'Para lang sa mga nakatira sa Pilipinas ang Gaan.',
    face_check_failed: 'Hindi malinaw ang mukha mo sa selfie.',
    duplicate_id:
      'Nasa ibang account na ang ID mo. Kung nagpalit ka ng number, sabihin sa chat.',
    income_low: 'Mas mababa ang kita mo sa kaya naming i-approve agad.',
    income_high: 'Mas mataas ang kita mo sa kaya naming i-approve agad.',
    location_abroad: 'Mukhang nasa labas ng Pilipinas ang phone mo.',
    previously_rejected: 'May nauna kang application na hindi na-approve.',
  },
};
