import type { rewards as english } from '../en/rewards';

export const rewards: typeof english = {};
