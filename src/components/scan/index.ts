export { ScannerView } from './components/ScannerView';
export { ScanProblemSheet } from './components/ScanProblemSheet';
export type { ScanParamList } from './routes';
