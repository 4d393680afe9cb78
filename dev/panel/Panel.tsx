import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ClockSection } from './sections/ClockSection';
import { DeviceSection } from './sections/DeviceSection';
import { GatewaySection } from './sections/GatewaySection';
import { LoginsSection } from './sections/LoginsSection';
import { PhotosSection } from './sections/PhotosSection';
import { PurchasesSection } from './sections/PurchasesSection';
import { QrSection } from './sections/QrSection';
import { RemindersSection } from './sections/RemindersSection';
import { RefundsSection } from './sections/RefundsSection';
import { SettlementSection } from './sections/SettlementSection';
import { SmsSection } from './sections/SmsSection';

const REFRESH_INTERVAL_MS = 2_000;

// The panel keeps working while the fake device is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchInterval: REFRESH_INTERVAL_MS,
      retry: false,
    },
    mutations: { networkMode: 'always' },
  },
});

interface PanelProps {
  onRestart(): void;
}

export function Panel({ onRestart }: PanelProps) {
  return (
    <QueryClientProvider client={queryClient}>
      <aside className="panel" aria-label="Dev panel">
        <SmsSection />
        <LoginsSection onRestart={onRestart} />
        <ClockSection />
        <RemindersSection />
        <SettlementSection />
        <PurchasesSection />
        <GatewaySection />
        <QrSection />
        <RefundsSection />
        <PhotosSection />
        <DeviceSection onRestart={onRestart} />
      </aside>
    </QueryClientProvider>
  );
}
