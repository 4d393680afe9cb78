import type { shop as english } from '../en/shop';

export const shop: typeof english = {
  title: 'Shop',
  search: 'Maghanap',
  scanStoreQr: 'I-scan ang QR',
  category: 'Kategorya',
  fromRate: 'Mula {{rate}}',
  ratePeriod: 'kada buwan',
  categories: {
    all: 'Lahat',
    appliances: 'Appliances',
    gadgets: 'Gadgets',
    computers: 'Computers',
    furniture: 'Furniture',
    bikes: 'Bikes',
    cooling: 'Aircon',
    other: 'Iba pa',
  },
  channels: {
    inStore: 'Sa tindahan',
    online: 'Online',
    both: 'Online din',
  },
  deal: {
    zeroInterest: '0% interes',
    monthlyRate: '{{rate}} kada buwan',
    noDownPayment: 'walang down',
    downPayment: '{{rate}}\u00a0down',
    terms_one: '{{terms}}\u00a0buwan',
    terms_other: '{{terms}}\u00a0buwan',
    priceRange: 'Para sa item na {{min}}–{{max}}',
    featured: 'Sulit na deal',
    until: 'Hanggang {{date}}',
  },
  noMatches: {
    title: 'Walang nahanap na tindahan',
    message: 'I-check ang spelling, o maghanap ng item gaya ng "aircon".',
    action: 'Ipakita lahat',
  },
  empty: {
    title: 'Wala pang partner na tindahan',
    message: 'Magagamit ang cash loan kahit saang tindahan.',
    action: 'Humiram ng cash',
  },
  offers: {
    title: 'Para sa iyo',
    maxTerm_one: 'Hanggang {{count}} buwan',
    maxTerm_other: 'Hanggang {{count}} buwan',
    cash: 'Cash loan',
  },
  store: {
    title: 'Bumili nang hulugan',
    tagline: 'Kahit walang credit card',
    itemName: 'Ano ang bibilhin mo? (optional)',
    itemNamePlaceholder: 'Pangalan ng item',
    price: 'Presyo',
    priceOutsideDeal:
      'Para sa item na {{min}} hanggang {{max}} ang deal na ito.',
    deals: 'Pumili ng deal',
    submit: 'Tingnan ang hulog',
    noDeals: {
      title: 'Walang deal sa ngayon',
      message: 'Wala munang hulugan sa tindahang ito.',
      action: 'Tumingin sa iba',
    },
  },
};
