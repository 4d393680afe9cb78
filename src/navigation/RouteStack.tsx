import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { StackRoute } from './types';

const Stack = createNativeStackNavigator();

interface RouteStackProps {
  /** Each feature's `FeatureRoutes` has already checked its screens' props. */
  routes: Record<
    string,
    Omit<StackRoute<object>, 'component'> & { component: unknown }
  >;
  /** Defaults to the first route. */
  initialRouteName?: string;
}

export function RouteStack({ routes, initialRouteName }: RouteStackProps) {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(routes).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
