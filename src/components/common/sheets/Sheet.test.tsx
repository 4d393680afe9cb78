import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../../../test/render';
import { FinanceTerm } from '../text/FinanceTerm';
import { Sheet } from './Sheet';

function SiblingSheets() {
  const [isFirstVisible, setIsFirstVisible] = useState(true);
  return (
    <>
      <Sheet
        isVisible={isFirstVisible}
        title="First"
        onClose={() => setIsFirstVisible(false)}
      />
      <Sheet isVisible title="Second" onClose={jest.fn()} />
    </>
  );
}

async function pressAndroidBack(isDismissible: boolean) {
  const onClose = jest.fn();
  await renderWithProviders(
    <Sheet
      isVisible
      title="Terms"
      isDismissible={isDismissible}
      onClose={onClose}
    />
  );
  await screen.findByText('Terms');
  for (const modal of screen.container.queryAll(
    ({ type }) => type === 'Modal'
  )) {
    await fireEvent(modal, 'requestClose');
  }
  return onClose;
}

test('holds a second sheet while the first is open', async () => {
  await renderWithProviders(<SiblingSheets />);

  expect(await screen.findByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

test('presents the second sheet after the first has closed', async () => {
  await renderWithProviders(<SiblingSheets />);

  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

test('opens a finance term from inside another sheet', async () => {
  await renderWithProviders(
    <Sheet isVisible title="Terms" onClose={jest.fn()}>
      <FinanceTerm term="cashback" />
    </Sheet>
  );

  await userEvent.press(
    await screen.findByRole('button', { name: 'Cashback' })
  );

  expect(
    await screen.findByText('It goes straight to your Gaan wallet.')
  ).toBeOnTheScreen();
});

test('closes on Android back', async () => {
  expect(await pressAndroidBack(true)).toHaveBeenCalled();
});

test('ignores Android back when isDismissible is false', async () => {
  expect(await pressAndroidBack(false)).not.toHaveBeenCalled();
});
