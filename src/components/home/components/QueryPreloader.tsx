import { useLoansQuery } from '../../loans';
import { useStoresQuery } from '../../shop';
import { useWalletEntriesQuery, useWalletQuery } from '../../wallet';

/**
 * Loads other screens' data before their first visit: the loans and the wallet
 * are then readable offline, and Shop opens with its rows. It is a component
 * so that their refetches do not render Home.
 */
export function QueryPreloader() {
  useLoansQuery('active');
  useWalletQuery();
  useWalletEntriesQuery();
  useStoresQuery({});
  return null;
}
