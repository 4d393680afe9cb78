export { NextPaymentCard } from './components/NextPaymentCard';
export { useBorrowingBlockReason } from './hooks/useBorrowingBlockReason';
export { useQuotePreviewQuery } from './hooks/useQuoteQueries';
export type { QuoteParamList } from './routes';
export { findTerm } from './utils/terms';
