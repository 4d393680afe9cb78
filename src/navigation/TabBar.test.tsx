import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, screen, userEvent } from '@testing-library/react-native';
import House from 'lucide-react-native/icons/house';
import { DeviceEventEmitter } from 'react-native';
import { renderWithProviders } from '../../test/render';
import { Text } from '../components/common';
import { describeTab, renderTabBar, TAB_SCREEN_OPTIONS } from './tabOptions';

const Tab = createBottomTabNavigator<{ Home: undefined; Chat: undefined }>();

async function renderTabs(chatBadge?: number) {
  await renderWithProviders(
    <Tab.Navigator screenOptions={TAB_SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Home" options={describeTab('Home', House)}>
        {() => <Text>Home screen</Text>}
      </Tab.Screen>
      <Tab.Screen
        name="Chat"
        options={{ ...describeTab('Chat', House), tabBarBadge: chatBadge }}
      >
        {() => <Text>Chat screen</Text>}
      </Tab.Screen>
    </Tab.Navigator>
  );
  await screen.findByText('Home screen');
}

function pressTab(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function emitKeyboardEvent(eventName: string) {
  return act(() => DeviceEventEmitter.emit(eventName, {}));
}

test('shows the screen of a pressed tab', async () => {
  await renderTabs();

  await pressTab('Chat');

  expect(screen.getByText('Chat screen')).toBeOnTheScreen();
});

test('marks only the focused tab as selected', async () => {
  await renderTabs();

  await pressTab('Chat');

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    'Chat'
  );
});

test('shows a badge on its own tab', async () => {
  await renderTabs(3);

  expect(screen.getByRole('button', { name: 'Chat' })).toContainElement(
    screen.getByText('3')
  );
});

test('hides while the keyboard is open', async () => {
  await renderTabs();

  await emitKeyboardEvent('keyboardWillShow');

  expect(screen.queryByRole('button', { name: 'Chat' })).toBeNull();
});

test('shows again when the keyboard closes', async () => {
  await renderTabs();
  await emitKeyboardEvent('keyboardWillShow');

  await emitKeyboardEvent('keyboardWillHide');

  expect(screen.getByRole('button', { name: 'Chat' })).toBeOnTheScreen();
});
