import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import type { Services } from './services';

interface AppProps {
  services: Services;
  /** Multiplies text sizes, for platforms that have no system font scale. */
  textScale?: number;
}

export function App({ services, textScale }: AppProps) {
  return (
    <AppProviders services={services} textScale={textScale}>
      <RootNavigator />
    </AppProviders>
  );
}
