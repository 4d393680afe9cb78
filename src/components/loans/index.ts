export { useDueLabel } from './hooks/useDueLabel';
export { useLoanQuery, useLoansQuery } from './hooks/useLoanQueries';
export { useLoanTitle } from './hooks/useLoanTitle';
export { useRefusalMessage } from './hooks/useRefusalMessage';
export type { LoansParamList } from './routes';
