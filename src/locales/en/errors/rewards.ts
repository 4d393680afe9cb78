export const rewardsErrors = {};
