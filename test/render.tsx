import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { type ComponentType, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../src/providers/AppProviders';
import { writeSession } from '../src/services/session/sessionStorage';
import type { Schemas } from '../src/types';
import { createTestServer, type TestServer } from './server';
import { createUser, TEST_TOKEN } from './server/fixtures/auth';
import { createTestServices, type TestServices } from './services';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export interface RenderOptions {
  server?: TestServer;
  /** Pass the same services to a second render to simulate a restart. */
  services?: TestServices;
  /** Defaults to an approved borrower. Null stores no session. */
  user?: Schemas['CurrentUser'] | null;
}

/** A navigation away from the screen under test. */
export interface Navigation {
  type: string;
  name?: string;
  params?: object;
}

const Stack = createNativeStackNavigator();

export async function prepareDevice({
  server = createTestServer(),
  services = createTestServices(server),
  user = createUser(),
}: RenderOptions) {
  if (user !== null) {
    server.on('get', '/me', () => user);
    await writeSession(services, { token: TEST_TOKEN, user });
  }
  return { server, services };
}

export function renderOnPhone(element: ReactElement) {
  return render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {element}
    </SafeAreaProvider>
  );
}

/**
 * Renders one screen inside the app's real providers. Navigation to any other
 * route is recorded in `navigations` instead of being performed.
 */
export async function renderScreen<Props extends object>(
  Screen: ComponentType<Props>,
  {
    params,
    ...options
  }: RenderOptions & {
    params?: Props extends { route: { params?: infer Params } }
      ? Params
      : never;
  } = {}
) {
  const { server, services } = await prepareDevice(options);
  const navigations: Navigation[] = [];
  const result = await renderOnPhone(
    <AppProviders services={services}>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) => {
          const { name, params, routes } = (payload ?? {}) as Navigation & {
            routes?: Navigation[];
          };
          navigations.push({ name, params, ...routes?.at(-1), type });
        }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="ScreenUnderTest"
            component={Screen as ComponentType}
            initialParams={params as object | undefined}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>
  );
  return { ...result, server, services, navigations };
}

export function renderWithProviders(
  element: ReactElement,
  options?: RenderOptions
) {
  return renderScreen(() => element, options);
}

/** Presses the keys of an open PIN pad. */
export async function enterPin(pin: string): Promise<void> {
  const user = userEvent.setup();
  for (const digit of pin) {
    await user.press(await screen.findByRole('button', { name: digit }));
  }
}

/** Renders a hook inside the providers; `result.current` is its latest value. */
export async function renderHookWithProviders<Value>(
  useValue: () => Value,
  options?: RenderOptions
) {
  const onRender = jest.fn<void, [Value]>();
  function HookHost() {
    onRender(useValue());
    return null;
  }
  const rendered = await renderScreen(HookHost, options);
  await waitFor(() => expect(onRender).toHaveBeenCalled());
  const result = {
    get current() {
      return onRender.mock.lastCall?.[0] as Value;
    },
  };
  return { ...rendered, result };
}
