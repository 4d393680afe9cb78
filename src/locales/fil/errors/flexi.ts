import type { flexiErrors as english } from '../../en/errors/flexi';

export const flexiErrors: typeof english = {
  flexi_overdue: 'Walang Flexi habang may overdue',
  flexi_bill_open: 'Walang Flexi habang open ang bill',
  flexi_used_recently: 'Isang beses lang kada 3 buwan ang Flexi sa bawat loan',
  flexi_option_unavailable: 'Walang ganyang Flexi option ang loan na ito',
  flexi_loan_changed:
    'Nagbago ang loan mo. Tingnan ang bagong halaga at i-confirm ulit',
};
