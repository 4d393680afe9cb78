import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../../hooks';
import { useServices } from '../../../services';
import type { Schemas } from '../../../types';
import { useRefusalMessage } from '../../loans';

/** Why new borrowing is unavailable, or null. `refusal` is the server's reason. */
export function useBorrowingBlockReason(
  refusal?: Schemas['Refusal'] | null
): string | null {
  const { t } = useTranslation();
  const { deviceIntegrity } = useServices();
  const offlineReason = useOfflineReason();
  const getRefusalMessage = useRefusalMessage();

  if (deviceIntegrity.isRooted()) {
    return t('quote.rootedDevice');
  }
  return offlineReason ?? (refusal ? getRefusalMessage(refusal) : null);
}
