import type { rewardsErrors as english } from '../../en/errors/rewards';

export const rewardsErrors: typeof english = {};
