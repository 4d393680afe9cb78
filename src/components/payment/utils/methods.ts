import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Schemas } from '../../../types';

export type Method = Schemas['PaymentMethodDetails'];
export type MethodGroup = Schemas['PaymentMethodGroup'];

export const GROUP_ICONS = {
  wallet: Wallet,
  ewallet: Smartphone,
  bank: Landmark,
  counter: Store,
  qr: QrCode,
} satisfies Record<MethodGroup, unknown>;

/** Other names that people type. */
const ALIASES: Partial<Record<Method['id'], string>> = {
  seven_eleven: '711 CLiQQ',
  maya: 'PayMaya',
  bdo: 'Banco de Oro',
  bpi: 'Bank of the Philippine Islands',
  pnb: 'Philippine National Bank',
  m_lhuillier: 'ML Kwarta Padala',
};

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s./_-]/g, '');
}

/** Ignores case, spaces and punctuation: "g cash" and "7/11" both match. */
export function searchMethods(methods: Method[], searchText: string): Method[] {
  const query = normalizeName(searchText);
  return methods.filter(({ id, name }) =>
    [name, id, ALIASES[id] ?? ''].some((text) =>
      normalizeName(text).includes(query)
    )
  );
}
