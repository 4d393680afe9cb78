export { ScannerView } from './components/ScannerView';
export type { ScanParamList } from './routes';
