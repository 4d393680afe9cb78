import type { Schemas } from '../types';

export function getEntryRoute(kycStatus: Schemas['CurrentUser']['kycStatus']) {
  if (kycStatus == null) {
    return 'Onboarding';
  }
  return kycStatus === 'approved' ? 'Tabs' : 'KycResult';
}
