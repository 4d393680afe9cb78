export const onboarding = {
  title: 'Get your limit',
  progress: 'Step {{current}} of {{total}}',
  personal: {
    title: 'About you',
    message: 'About 3 minutes. Have one valid ID ready.',
    fullName: 'Full name',
    fullNameHint: 'As on your ID, first name first.',
    birthDate: 'Birth date',
    citizenship: 'Citizenship',
  },
  citizenships: {
    filipino: 'Filipino',
    other: 'Not Filipino',
  },
  address: {
    title: 'Where do you live?',
    message: 'Your home now, even if your ID differs.',
    province: 'Province',
    locality: 'City or municipality',
    abroad: 'Outside the Philippines',
  },
  income: {
    title: 'Your income',
    message: 'We use it to set a limit you can afford.',
    source: 'Source of income',
    amount: 'Monthly income',
    amountHint: 'What you take home in a usual month.',
    sources: {
      employed: {
        name: 'Employed',
        employer: 'Employer',
      },
      self_employed: {
        name: 'Self-employed',
        employer: 'Business or type of work',
      },
      other: {
        name: 'Other',
        employer: 'Source, like a remittance or pension',
      },
    },
  },
  id: {
    title: 'Your ID',
    message: "Choose one you have with you. You'll photograph it next.",
    type: 'Type of ID',
    number: 'ID number',
    encrypted:
      'We store your ID number encrypted. You will need it if you forget your PIN.',
  },
  idTypes: {
    philsys: {
      name: 'National ID (PhilSys)',
      hint: 'The 16-digit card number on the front.',
    },
    drivers_license: {
      name: "Driver's license",
      hint: 'A letter and 10 digits, like N01-23-456789.',
    },
    passport: {
      name: 'Passport',
      hint: 'Like P1234567A or EC1234567.',
    },
    umid: {
      name: 'UMID',
      hint: 'The 12-digit CRN.',
    },
    sss: {
      name: 'SSS ID',
      hint: '10 digits, like 34-1234567-8.',
    },
    prc: {
      name: 'PRC ID',
      hint: 'As printed on the ID.',
    },
    postal: {
      name: 'Postal ID',
      hint: 'As printed on the ID.',
    },
    voters: {
      name: "Voter's ID",
      hint: 'As printed on the ID.',
    },
  },
  idPhoto: {
    title: 'Photo of your ID',
    message: 'The front only, inside the frame.',
    tip: 'Lay it flat, avoid glare, and make sure every word can be read.',
  },
  selfie: {
    title: 'Take a selfie',
    message: 'Just you, with your face in the oval.',
    tip: 'Face the light. No cap, mask or dark glasses.',
    needsReview:
      "We still can't see your face clearly. Retake it, or continue and a person will check it.",
  },
  camera: {
    allow: 'Allow camera',
    notice:
      'We use your camera to photograph your ID and your face, only to confirm that you are you. The photos stay private.',
    refused: "We can't continue without the camera",
    unavailable:
      "We can't find a camera on this phone. Sign in on another phone to apply.",
    failed: "The camera didn't work. Close other apps that use it, then retry.",
    capture: 'Take photo',
    retake: 'Retake',
    use: 'Use this photo',
    preview: 'The photo you took',
    saved: 'We already have this photo.',
  },
  location: {
    title: 'Confirm your area',
    message:
      "It's optional, and helps us stop someone else from applying as you.",
    notice:
      "We read your approximate location once, to check that you're in the Philippines. We never track you.",
    share: 'Share my location',
    skip: 'Continue without it',
    refused: 'Location is off for Gaan',
    noFix: "We couldn't find your location",
    fallback: "You can continue without it. We'll use the province you chose.",
  },
  payout: {
    title: 'Where should we send cash?',
    message: 'Cash loans and wallet withdrawals go to this account.',
  },
  review: {
    title: 'Check your details',
    message: 'Tap anything to change it.',
    income: '{{amount}} a month',
    confirm: 'Confirm and set my PIN',
    incomplete: 'Fill in what is missing first.',
    noLocation: "Location not shared. We'll use the province you chose.",
    consent:
      'By confirming, you say these details are true and let us use them to decide your limit. Applying is free.',
  },
  submit: {
    title: 'Checking your application',
    message: 'This takes a few seconds.',
    failed: "We couldn't finish your application",
    fix: 'Fix it',
    retry: 'Send again',
  },
  result: {
    title: 'Your application',
    start: 'Start using Gaan',
    reapply: 'Correct and apply again',
    approved: {
      title: 'Approved',
      message:
        'This is your limit for installments, cash and Scan to Pay. It costs nothing until you use it.',
      explain: 'How your limit works',
    },
    review: {
      title: 'Under review',
      message:
        "A person on our team is taking a look. You don't need to do anything.",
      sent: 'Application sent',
      checking: 'Why it needs a closer look',
      decision: 'The decision appears here',
    },
    rejected: {
      title: 'Not eligible',
      message:
        "We can't give you a limit right now. If a detail was wrong, correct it and apply again.",
      note: 'From our team',
    },
  },
  reasons: {
    not_filipino: 'Gaan can lend only to Filipino citizens.',
    under_age: 'You need to be at least 18.',
    resides_abroad: 'Gaan can lend only to people who live in the Philippines.',
    face_check_failed: "We couldn't see your face clearly in the selfie.",
    duplicate_id:
      'Your ID is already on another account. If you changed your number, tell us in chat.',
    income_low: 'Your income is below what we can approve automatically.',
    income_high: 'Your income is above what we can approve automatically.',
    location_abroad: 'Your phone seems to be outside the Philippines.',
    previously_rejected: 'An earlier application was declined.',
  },
};
