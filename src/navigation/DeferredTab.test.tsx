import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { screen, userEvent } from '@testing-library/react-native';
import House from 'lucide-react-native/icons/house';
import { renderWithProviders } from '../../test/render';
import { Text } from '../components/common';
import { createDeferredLayout } from './DeferredTab';
import { describeTab, renderTabBar, TAB_SCREEN_OPTIONS } from './tabOptions';

const Tab = createBottomTabNavigator<{ Home: undefined; Shop: undefined }>();

const HIDDEN = { includeHiddenElements: true };

async function renderTabs(initialRouteName: 'Home' | 'Shop' = 'Home') {
  await renderWithProviders(
    <Tab.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ ...TAB_SCREEN_OPTIONS, lazy: false }}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Home" options={describeTab('Home', House)}>
        {() => null}
      </Tab.Screen>
      <Tab.Screen
        name="Shop"
        layout={createDeferredLayout(() => (
          <Text>Placeholder</Text>
        ))}
        options={describeTab('Shop', House)}
      >
        {() => <Text>Stores</Text>}
      </Tab.Screen>
    </Tab.Navigator>
  );
}

async function pressTab(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('mounts only the placeholder before the first visit', async () => {
  await renderTabs();

  expect(await screen.findByText('Placeholder', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByText('Stores', HIDDEN)).toBeNull();
});

test('mounts the screen on the first visit', async () => {
  await renderTabs();

  await pressTab('Shop');

  expect(await screen.findByText('Stores')).toBeOnTheScreen();
});

test('mounts the screen of the initial tab', async () => {
  await renderTabs('Shop');

  expect(await screen.findByText('Stores')).toBeOnTheScreen();
});

test('keeps the screen mounted after the tab loses focus', async () => {
  await renderTabs();
  await pressTab('Shop');

  await pressTab('Home');

  expect(screen.getByText('Stores', HIDDEN)).toBeOnTheScreen();
});
