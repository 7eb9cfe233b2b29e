import {fireEvent, render, screen} from '@testing-library/react-native';
import {SystemDatePicker} from '../../../device/SystemDatePicker';
import {flushPromises, TODAY} from './time';

/** Returns the picker's `onChange`. */
export async function openDatePicker() {
  const onChange = jest.fn();
  render(
    <SystemDatePicker
      value={TODAY}
      minimumDate="2026-04-01"
      maximumDate={TODAY}
      onChange={onChange}
      accessibilityLabel="Date"
    />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Date'}));
  await flushPromises();
  return onChange;
}
