import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, screen} from '@testing-library/react-native';
import {openDatePicker} from './support/openDatePicker';

test('the wheels use the Gregorian calendar whatever the phone uses', async () => {
  await openDatePicker();
  expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe(
    'ja@calendar=gregorian',
  );
});

test.each([0, 23])(
  "a day picked at hour %d of the phone's zone keeps its date",
  async hour => {
    const onChange = await openDatePicker();
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(2026, 9, 1, hour),
    );
    expect(onChange).toHaveBeenCalledWith('2026-10-01');
  },
);
