import { AndroidDatePicker } from './date-picker';

test('opens the dialog on initialDate in the local time zone', () => {
  const open = jest.fn();

  void new AndroidDatePicker({ open }).pickDate('2027-03-14');

  expect(open.mock.calls[0][0]).toMatchObject({ mode: 'date', value: new Date(2027, 2, 14) });
});

test.each([
  [0, 0],
  [23, 59],
])('returns the local date of a selection at hour %i, minute %i', async (hour, minute) => {
  const picker = new AndroidDatePicker({
    open: ({ onValueChange }) => onValueChange({}, new Date(2027, 2, 31, hour, minute)),
  });

  expect(await picker.pickDate('2027-03-14')).toBe('2027-03-31');
});

test('returns null when the dialog is dismissed', async () => {
  const picker = new AndroidDatePicker({ open: ({ onDismiss }) => onDismiss() });

  expect(await picker.pickDate('2027-03-14')).toBeNull();
});

test('rejects when the dialog fails', async () => {
  const picker = new AndroidDatePicker({ open: ({ onError }) => onError(new Error('No activity')) });

  await expect(picker.pickDate('2027-03-14')).rejects.toThrow('No activity');
});
