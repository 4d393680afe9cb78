import { TEST_PHONE } from '../fixtures/auth';
import {
  BPI_ACCOUNT,
  createKycResult,
  createProfile,
  GCASH_ACCOUNT,
  PROVINCES,
} from '../fixtures/identity';
import type { TestServer } from '../TestServer';

/** Default handlers for onboarding and profile. */
export function addIdentityHandlers(server: TestServer): void {
  server
    .on('get', '/localities', () => ({ items: PROVINCES }))
    .on('post', '/kyc/check', () => undefined)
    .on('post', '/kyc/photos/{kind}', () => ({ result: 'accepted' }))
    .on('post', '/kyc', () => createKycResult())
    .on('get', '/kyc', () => createKycResult())
    .on('get', '/profile', () => createProfile())
    .on('patch', '/profile', ({ body }) =>
      createProfile({
        email: body.email || null,
        isPushEnabled: body.isPushEnabled ?? true,
      })
    )
    .on('post', '/profile/pin', () => undefined)
    .on('post', '/profile/pin/check', () => undefined)
    .on('post', '/profile/pin/reset-code', () => ({
      phone: TEST_PHONE,
      expiresInSeconds: 300,
    }))
    .on('post', '/profile/pin/reset', () => ({
      securityHoldUntil: '2027-01-11T01:00:00Z',
    }))
    .on('get', '/profile/deletion', () => ({
      requestedAt: null,
      erasureDate: '2027-02-09',
      waitsFor: null,
      hasTransactions: false,
    }))
    .on('get', '/payout-institutions', () => ({
      items: [
        { id: 'gcash', name: 'GCash', kind: 'ewallet' },
        { id: 'bpi', name: 'BPI', kind: 'bank' },
      ],
    }))
    .on('get', '/payout-accounts', () => ({ items: [GCASH_ACCOUNT] }))
    .on('post', '/payout-accounts', () => BPI_ACCOUNT)
    .on('delete', '/payout-accounts/{id}', () => undefined)
    .on('get', '/lender', () => ({
      corporateName: 'Sample Lending Corp.',
      secRegistrationNumber: 'SAMPLE-000000',
      certificateOfAuthorityNumber: 'SAMPLE-0000',
      address: '1 Sample Street',
      supportEmail: 'support@gaan.example',
    }))
    .on('get', '/legal/{document}', ({ pathParams, query }) => ({
      sections: [
        {
          heading: 'Heading',
          paragraphs: [`${pathParams.document} in ${query.language}`],
        },
      ],
    }));
}
