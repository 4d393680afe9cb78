export type { AgentParamList } from './routes';
