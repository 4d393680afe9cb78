import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { agentRoutes } from '../components/agent/routes';
import { authRoutes } from '../components/auth/routes';
import { ChatOutboxProvider } from '../components/chat';
import { cashierRoutes } from '../components/checkout/routes';
import { profileRoutes } from '../components/profile/routes';
import { useMe, useSession } from '../hooks/useSession';
import { createNavigationTheme, useTheme } from '../theme';
import { BorrowerNavigator } from './BorrowerNavigator';
import { RouteStack } from './RouteStack';

function SignedOutNavigator() {
  return <RouteStack routes={{ ...authRoutes, Legal: profileRoutes.Legal }} />;
}

function RoleNavigator() {
  switch (useMe().role) {
    case 'borrower':
      return <BorrowerNavigator />;
    case 'agent':
      return (
        <ChatOutboxProvider>
          <RouteStack routes={agentRoutes} />
        </ChatOutboxProvider>
      );
    case 'cashier':
      return <RouteStack key="cashier" routes={cashierRoutes} />;
  }
}

export function RootNavigator() {
  const { account } = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {account === null ? <SignedOutNavigator /> : <RoleNavigator />}
    </NavigationContainer>
  );
}
