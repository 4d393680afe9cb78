export { useAccountQuery } from './hooks/useAccountQuery';
