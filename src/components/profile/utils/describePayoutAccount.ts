import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { Schemas } from '../../../types';

/** The props that show an account in a list row. */
export function describePayoutAccount(account: Schemas['PayoutAccount']) {
  return {
    icon: account.kind === 'bank' ? Landmark : Smartphone,
    title: account.institutionName,
    subtitle: account.accountNumberMasked,
  };
}
