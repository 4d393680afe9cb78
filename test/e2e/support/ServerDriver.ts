import { randomInt, randomUUID } from 'node:crypto';
import { DevApi, type TestLogin } from '../../../dev/DevApi.ts';

export interface Borrower {
  userId: string;
  token: string;
  pin: string;
  payoutAccountId: string;
  phone: string;
  idNumber: string;
}

interface BorrowerOptions {
  creditLimit?: string;
  walletBalance?: string;
  tier?: number;
  grade?: 'A' | 'B' | 'C';
}

export function createPhoneNumber(): string {
  return `+63917${randomInt(2_000_000, 10_000_000)}`;
}

/** Sets up a test through the worker's gaan-dev, whose clock its tests share. */
export class ServerDriver extends DevApi {
  private readonly tokensByPhone = new Map<string, string>();

  createApprovedBorrower(options: BorrowerOptions = {}): Promise<Borrower> {
    return this.post('/dev/borrowers', {
      creditLimit: '45000.00',
      walletBalance: '0.00',
      tier: 1,
      grade: 'A',
      ...options,
    });
  }

  /** A signed-in phone number that has not applied yet. */
  async createApplicant(): Promise<{ token: string; phone: string }> {
    const phone = createPhoneNumber();
    return { phone, token: await this.signIn(phone) };
  }

  /** Signs in as the first seeded login with this role or label. */
  async signInAs(roleOrLabel: string): Promise<TestLogin & { token: string }> {
    const login = (await this.fetchLogins()).find(
      ({ role, label }) => role === roleOrLabel || label === roleOrLabel
    );
    if (login === undefined) {
      throw new Error(`No test login has the role or label "${roleOrLabel}"`);
    }
    // Codes are rate-limited per phone, so each login signs in once.
    const token =
      this.tokensByPhone.get(login.phone) ?? (await this.signIn(login.phone));
    this.tokensByPhone.set(login.phone, token);
    return { ...login, token };
  }

  /** A POST with a new Idempotency-Key. */
  postMoney<Response = unknown>(path: string, body: object, token: string) {
    const headers = { 'Idempotency-Key': randomUUID() };
    return this.request<Response>('POST', path, { body, token, headers });
  }
}
