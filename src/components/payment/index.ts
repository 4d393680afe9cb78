export { LoanPayments } from './components/LoanPayments';
export { MethodPicker } from './components/MethodPicker';
export { PendingPayments } from './components/PendingPayments';
export { SelectedMethod } from './components/SelectedMethod';
export { useAmountInput } from './hooks/useAmountInput';
export { useMethodText } from './hooks/useMethodText';
export { useOpenNewPayment } from './hooks/useOpenNewPayment';
export {
  usePaymentMethodsQuery,
  usePaymentQuery,
  usePendingPaymentsQuery,
} from './hooks/usePaymentQueries';
export type { PaymentParamList } from './routes';
