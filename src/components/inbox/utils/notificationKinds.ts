import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Tone } from '../../../theme';
import type { Schemas } from '../../../types';
import type { IconComponent } from '../../common';

interface KindStyle {
  icon: IconComponent;
  tone: Tone;
  /** The deep link's path when the notification has no loan. */
  path?: string;
  /** The path before the notification's `referenceId`, which opens instead of its loan. */
  referencePath?: string;
}

const KIND_STYLES: Record<Schemas['NotificationKind'], KindStyle> = {
  payment_due: { icon: CalendarClock, tone: 'warning' },
  payment_overdue: { icon: CircleAlert, tone: 'danger' },
  payment_received: {
    icon: CircleCheck,
    tone: 'success',
    referencePath: 'payments',
  },
  payment_expired: {
    icon: CircleAlert,
    tone: 'warning',
    referencePath: 'payments',
  },
  payment_failed: {
    icon: CircleAlert,
    tone: 'danger',
    referencePath: 'payments',
  },
  cash_in_received: { icon: Wallet, tone: 'success', path: 'wallet' },
  auto_pay_completed: { icon: CircleCheck, tone: 'success' },
  auto_pay_wallet_short: { icon: Wallet, tone: 'warning' },
  disbursement_sent: { icon: Banknote, tone: 'success' },
  disbursement_failed: { icon: Banknote, tone: 'danger' },
  withdrawal_sent: {
    icon: Wallet,
    tone: 'success',
    path: 'wallet',
    referencePath: 'wallet/withdrawals',
  },
  withdrawal_failed: {
    icon: Wallet,
    tone: 'danger',
    path: 'wallet',
    referencePath: 'wallet/withdrawals',
  },
  purchase_handed_over: { icon: ShoppingBag, tone: 'success' },
  purchase_cancelled: { icon: ShoppingBag, tone: 'neutral' },
  purchase_returned: { icon: ShoppingBag, tone: 'accent' },
  credit_purchase_reversed: {
    icon: ScanLine,
    tone: 'danger',
    referencePath: 'purchases',
  },
  credit_purchase_refunded: {
    icon: ScanLine,
    tone: 'accent',
    referencePath: 'purchases',
  },
  application_approved: {
    icon: BadgeCheck,
    tone: 'success',
    path: 'application',
  },
  application_rejected: {
    icon: FileText,
    tone: 'neutral',
    path: 'application',
  },
  chat_reply: { icon: MessageCircle, tone: 'accent', path: 'chat' },
  security_notice: { icon: ShieldAlert, tone: 'warning', path: 'profile' },
};

/** A newer server can send a kind that this build does not know. */
export function getKindStyle(kind: Schemas['NotificationKind']): KindStyle {
  return KIND_STYLES[kind] ?? { icon: FileText, tone: 'neutral' };
}

export function getLoanUrl(loanId: string): string {
  return `gaan://loans/${loanId}`;
}

export function getNotificationUrl({
  kind,
  loanId,
  referenceId,
}: Schemas['Notification']): string {
  const { path = 'inbox', referencePath } = getKindStyle(kind);
  if (referencePath && referenceId) {
    return `gaan://${referencePath}/${referenceId}`;
  }
  return loanId ? getLoanUrl(loanId) : `gaan://${path}`;
}
