import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/render';
import { CodeField } from './CodeField';
import { SearchField } from './SearchField';
import { TextField } from './TextField';
import { Checkbox, SwitchRow } from './Toggles';

test('TextField shows the error in place of the hint', async () => {
  await renderWithProviders(
    <TextField
      label="Employer"
      hint="As on your payslip"
      error="Enter your employer."
    />
  );

  expect(await screen.findByText('Enter your employer.')).toBeOnTheScreen();
  expect(screen.queryByText('As on your payslip')).toBeNull();
});

test('CodeField keeps the first six digits of pasted text', async () => {
  const onChangeText = jest.fn();
  await renderWithProviders(
    <CodeField label="Code" value="" onChangeText={onChangeText} />
  );

  await fireEvent.changeText(
    await screen.findByLabelText('Code'),
    'Code: 481 902. Valid for 5 minutes.'
  );

  expect(onChangeText).toHaveBeenCalledWith('481902');
});

test('SearchField clears its text', async () => {
  const onChangeText = jest.fn();
  await renderWithProviders(
    <SearchField label="Search" value="sofa" onChangeText={onChangeText} />
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('Checkbox reports the opposite state', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <Checkbox label="I agree" isChecked={false} onChange={onChange} />
  );

  await userEvent.press(
    await screen.findByRole('checkbox', { name: 'I agree', checked: false })
  );

  expect(onChange).toHaveBeenCalledWith(true);
});

test('SwitchRow reports the opposite state', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <SwitchRow title="Auto-pay" isOn onChange={onChange} />
  );

  await userEvent.press(
    await screen.findByRole('switch', { name: 'Auto-pay', checked: true })
  );

  expect(onChange).toHaveBeenCalledWith(false);
});
