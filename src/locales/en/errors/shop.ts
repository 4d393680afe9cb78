export const shopErrors = {
  purchase_handed_over: 'This item was already handed over.',
  purchase_cancelled: 'This purchase was cancelled.',
  purchase_expired: 'This purchase was not picked up within 7 days.',
  purchase_not_handed_over: 'This item has not been handed over yet.',
  purchase_return_closed: 'Returns end 30 days after the handover.',
};
