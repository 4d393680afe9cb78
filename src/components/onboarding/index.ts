export type { OnboardingParamList } from './routes';
