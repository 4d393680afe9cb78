import { defineScreens } from './catalogue.ts';
import { defineLoginState, defineQueryStates } from './loanStates.ts';

defineScreens('inbox', {
  list: defineLoginState('Overdue', 'inbox', 'Payment overdue'),
  empty: defineLoginState('Approved', 'inbox', 'Nothing here yet'),
  ...defineQueryStates(
    'inbox',
    'Overdue',
    'inbox',
    /^\/notifications$/,
    'Payment overdue'
  ),
});
