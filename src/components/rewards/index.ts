export type { RewardsParamList } from './routes';
