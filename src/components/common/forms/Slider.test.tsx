import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { renderWithProviders } from '../../../../test/render';
import { Slider } from './Slider';

async function adjustSlider(
  actionName: 'increment' | 'decrement',
  props: Partial<ComponentProps<typeof Slider>>
) {
  const onChange = jest.fn();
  await renderWithProviders(
    <Slider
      label="Term"
      valueText="9 months"
      min={1}
      max={24}
      value={9}
      onChange={onChange}
      {...props}
    />
  );
  await fireEvent(
    await screen.findByRole('adjustable', { name: 'Term' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName },
    }
  );
  return onChange;
}

test('increments by one step', async () => {
  expect(await adjustSlider('increment', {})).toHaveBeenCalledWith(10);
});

test('stops at max', async () => {
  expect(await adjustSlider('increment', { value: 24 })).not.toHaveBeenCalled();
});

test('stops at min', async () => {
  expect(await adjustSlider('decrement', { value: 1 })).not.toHaveBeenCalled();
});

test('reaches a max that is not a multiple of step', async () => {
  const props = { min: 1000, max: 2120, step: 500, value: 2000 };
  expect(await adjustSlider('increment', props)).toHaveBeenCalledWith(2120);
});

test('ignores input while disabled', async () => {
  expect(
    await adjustSlider('increment', { isDisabled: true })
  ).not.toHaveBeenCalled();
});
