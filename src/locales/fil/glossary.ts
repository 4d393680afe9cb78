import type { glossary as english } from '../en/glossary';

export const glossary: typeof english = {
  principal: {
    title: 'Halaga ng loan',
    meaning: 'Ang presyo ng item, o ang cash na hinihiram mo.',
    detail: 'Principal din ang tawag dito. Dito kinukuwenta ang interes.',
    example: 'Kung ₱12,000 ang phone, ₱12,000 ang halaga ng loan.',
  },
  downPayment: {
    title: 'Down payment',
    meaning:
      'Ang bahagi ng presyo na babayaran mo sa tindahan pagkuha ng item.',
    detail:
      'Huhulugan mo buwan-buwan ang natitira. May mga deal na walang down.',
    example: 'Ang 10% down sa ₱12,000 na phone ay ₱1,200.',
  },
  amountFinanced: {
    title: 'Halagang inutang',
    meaning: 'Ang halaga ng loan, bawas ang down payment mo.',
    detail: 'Ito ang mababawas sa limit mo.',
    example: '₱12,000 bawas ang ₱1,200 na down: ₱10,800 ang inutang.',
  },
  monthlyRate: {
    title: 'Interes kada buwan',
    meaning: 'Ang interes na dinadagdag sa bawat buwan ng loan mo.',
    detail:
      'Kinukuwenta ito sa buong halaga ng loan, at hindi na magbabago kapag tinanggap mo.',
    example: 'Ang 2% kada buwan sa ₱10,000 ay ₱200 kada buwan.',
  },
  interest: {
    title: 'Interes',
    meaning: 'Ang bayad sa paghiram, dagdag sa halaga ng loan.',
    detail:
      'Kasama na ito sa hulog mo kada buwan. Mas maikling hulugan, mas tipid.',
    example:
      'Ang ₱10,000 sa 2% kada buwan nang 6 na buwan ay may ₱1,200 na interes.',
  },
  processingFee: {
    title: 'Processing fee',
    meaning:
      'Isang beses na bayad sa pag-asikaso ng loan. Wala nito ang mga 0% deal.',
    detail:
      'Ibinabawas ito sa cash loan, o binabayaran sa tindahan. Hindi ito kasama sa hulog kada buwan.',
    example:
      'Kung ₱20,000 ang hiram at ₱2,690 ang fee, ₱17,310 ang matatanggap mo.',
  },
  effectiveRate: {
    title: 'Effective rate',
    meaning: 'Ang totoong gastos sa loan sa iisang rate, kasama na ang fee.',
    detail:
      'Mas mataas ito sa interes kada buwan dahil lumiliit ang utang mo sa bawat hulog. Hindi ito dagdag na singil.',
    example:
      'Sa dalawang loan na pareho ang haba, mas mura ang may mas mababang effective rate.',
  },
  netProceeds: {
    title: 'Net proceeds',
    meaning: 'Ang halagang inutang, bawas ang processing fee.',
    detail:
      'Sa cash loan, ito ang matatanggap mo. Sa pagbili, ito ang ipapadala namin sa tindahan.',
    example: '₱20,000 bawas ang ₱2,690 na fee: ₱17,310.',
  },
  financeCharge: {
    title: 'Finance charge',
    meaning: 'Lahat ng interes at fee, pinagsama.',
    detail:
      'Ito ang buong gastos sa paghiram. Walang late fee o hidden charge.',
    example: '₱2,400 na interes at ₱2,690 na fee: ₱5,090 lahat.',
  },
  totalCost: {
    title: 'Kabuuang babayaran',
    meaning: 'Lahat ng babayaran mo, mula umpisa hanggang dulo.',
    detail: 'Kasama ang lahat ng hulog at anumang babayaran sa tindahan.',
    example: '₱1,200 sa tindahan at 12 hulog na ₱900: ₱12,000 lahat.',
  },
  installment: {
    title: 'Hulog kada buwan',
    meaning: 'Ang halagang babayaran mo kada buwan.',
    detail:
      'Walang butal na sentimo ang hulog, kaya puwedeng mas mataas nang kaunti ang huli.',
    example: 'Ang ₱11,690 sa 12 buwan ay 11 hulog na ₱974, tapos ₱976.',
  },
  payoff: {
    title: 'Bayaran lahat',
    meaning: 'Isang bayad para matapos na ang loan mo ngayon.',
    detail:
      'Hindi mo na babayaran ang interes pagkatapos ng susunod na due date, at walang penalty.',
    example:
      'Kung 12 buwan ang loan at binayaran mo lahat sa ika-4, wala nang interes ang ika-5 hanggang ika-12.',
  },
  coolingOff: {
    title: 'Cooling-off',
    meaning: 'May 15 araw ka para umatras sa loan na may interes.',
    detail:
      'Ibalik ang net proceeds at wala kang interes o fee. Kung nagawa mo na ito nitong nakaraang taon, 3 araw lang at may interes ang mga araw na nagamit.',
    example:
      '₱17,310 ang natanggap mo? Ibalik ang ₱17,310 at tapos na ang loan.',
  },
  creditLimit: {
    title: 'Credit limit',
    meaning:
      'Ang pinakamalaking puwede mong hiramin nang sabay-sabay sa lahat ng loan.',
    detail:
      'Habang binabayaran mo ang hiniram, magagamit mo ulit ang halagang iyon.',
    example:
      'Kung ₱20,000 ang limit at ₱5,000 ang nagamit, ₱15,000 ang natitirang limit.',
  },
  creditLine: {
    title: 'Credit line',
    meaning:
      'I-scan ang QR Ph ng tindahan ngayon, sa susunod na buwan ang bayad.',
    detail:
      'Iisang bill ang lahat ng binili mo sa isang buwan, walang interes at walang fee.',
    example: 'Gumastos ng ₱500 sa Mayo 20, bayaran ang ₱500 hanggang Hunyo 15.',
  },
  flexi: {
    title: 'Flexi',
    meaning:
      'I-move ang susunod na due date, o dagdagan ang buwan para lumiit ang hulog.',
    detail:
      'Isang beses kada 3 buwan sa loan na hindi overdue. Makikita mo muna kung may bayad.',
    example: 'Sa 15 ang sahod? I-move nang 5 araw ang hulog na due sa 10.',
  },
  cashback: {
    title: 'Cashback',
    meaning: 'May 1% na balik sa bawat hulog na buo at on time mong nabayaran.',
    detail: 'Diretso ito sa Gaan wallet mo.',
    example: 'Bayaran ang ₱974 on time at may ₱9.74 kang balik.',
  },
  streak: {
    title: 'On-time streak',
    meaning: 'Ilang sunod-sunod na hulog ang nabayaran mo on time.',
    detail:
      'Balik sa zero ang bilang kapag may na-overdue, pero hindi bababa ang tier mo.',
    example: 'Bawat 3 sunod-sunod, aakyat ka ng isang tier.',
  },
  tier: {
    title: 'Tier',
    meaning: 'Ang level mo sa pagbabayad, mula 1 hanggang 5.',
    detail:
      'Bawat tier, bumababa ang interes sa mga susunod mong loan. Magbayad on time para umakyat.',
    example:
      'Ang interes sa cash loan ay 6.9% kada buwan sa Tier 1, at 4.14% sa Tier 5.',
  },
  autoPay: {
    title: 'Auto-pay',
    meaning:
      'Kami na ang magbabayad ng hulog mula sa Gaan wallet mo sa due date.',
    detail:
      'Kung kulang ang wallet, sasabihan ka namin isang araw bago. Puwede itong i-off kahit kailan.',
    example:
      'Mag-iwan ng ₱974 sa wallet, at bayad na ang ₱974 na hulog pagdating ng 8:00 AM.',
  },
  overdue: {
    title: 'Overdue',
    meaning: 'Hulog na hindi pa buong bayad pagkatapos ng due date.',
    detail:
      'Walang late fee. Balik sa zero ang streak mo, at wala munang bagong loan o Flexi hanggang makabayad ka.',
    example: 'Ang hulog na due sa Mayo 10 ay overdue na simula Mayo 11.',
  },
};
