import {screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {openDatePicker} from './support/openDatePicker';

const openDialog = NativeModules.RNCDatePicker.open;

beforeEach(() => {
  openDialog.mockResolvedValue({action: 'dismissedAction'});
});

test("the dialog opens on the same calendar day in the phone's zone", async () => {
  await openDatePicker();
  expect(new Date(openDialog.mock.lastCall[0].value).toDateString()).toBe(
    'Wed Oct 14 2026',
  );
});

test('a dismissed dialog keeps the date', async () => {
  expect(await openDatePicker()).not.toHaveBeenCalled();
  expect(screen.getByText('2026年10月14日')).toBeOnTheScreen();
});

test('a confirmed dialog reports the picked date', async () => {
  openDialog.mockResolvedValue({
    action: 'dateSetAction',
    timestamp: new Date(2026, 9, 1).getTime(),
  });
  expect(await openDatePicker()).toHaveBeenCalledWith('2026-10-01');
});
